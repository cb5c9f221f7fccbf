import { ensureWebExport } from '../../tools/setup/app-export';

/** Bundles once, before the browser tests start their hosts. */
export default async function setUp() {
  await ensureWebExport();
}
