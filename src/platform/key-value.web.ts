import type { KeyValueStore } from '@/core/ports/key-value';

import { hostService } from './preview-host.web';

// On the host, beside the server's data: a browser's own storage is tied to one port and holds 5 MB.
export const keyValueStore = hostService<KeyValueStore>('keyValue');
