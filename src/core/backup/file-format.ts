import { z } from 'zod';

export const FORMAT_VERSION = 1;
const TITLE = '-- Tuskbench backup';
export const CLOSING_LINE = '-- End of Tuskbench backup';

const headerSchema = z.object({
  serverVersion: z.string(),
  database: z.string(),
  createdAt: z.iso.datetime(),
  contents: z.enum(['schema and data', 'schema only']),
  /** Null for the whole database. */
  schemas: z.array(z.string()).nullable(),
});

export type BackupHeader = z.infer<typeof headerSchema>;

const labels = {
  serverVersion: 'Server version',
  database: 'Database',
  createdAt: 'Created',
  contents: 'Contents',
  schemas: 'Schemas',
} satisfies Record<keyof BackupHeader, string>;

// Values are JSON, so that no name can end its comment and be read as SQL.
const field = (label: string, value: unknown) => `-- ${label}: ${JSON.stringify(value)}\n`;

export const formatHeader = (header: BackupHeader, roles: string[], omissions: string[]): string =>
  [
    `${TITLE}\n`,
    field('Format version', FORMAT_VERSION),
    ...Object.entries(labels).map(([key, label]) =>
      field(label, header[key as keyof BackupHeader]),
    ),
    ...roles.map((role) => field('Needs role', role)),
    ...omissions.map((omission) => field('Not included', omission)),
  ].join('');

function valuesOf(start: string, label: string): unknown[] {
  const written = start.match(new RegExp(`(?<=\\n-- ${label}: )[^\\n]*(?=\\n)`, 'g')) ?? [];
  return written.flatMap((json) => {
    try {
      return [JSON.parse(json)];
    } catch {
      return [];
    }
  });
}

/** Reads the comments that precede the first statement. The header is null when it is damaged. */
export function parseHeader(start: string) {
  if (!start.split('\n').some((line) => line.trim() === TITLE)) return null;
  const [version] = valuesOf(start, 'Format version');
  if (Number(version) > FORMAT_VERSION) {
    throw new Error(
      `This backup has format version ${version}, and this app reads up to ${FORMAT_VERSION}. Update the app.`,
    );
  }
  const fields = Object.entries(labels).map(([key, label]) => [key, valuesOf(start, label)[0]]);
  return {
    header: headerSchema.safeParse(Object.fromEntries(fields)).data ?? null,
    roles: valuesOf(start, 'Needs role').map(String),
    omissions: valuesOf(start, 'Not included').map(String),
  };
}

/** Such as "shop-2030-01-31-154500.sql", in UTC. */
export function backupFileName(database: string, time: Date): string {
  const stamp = time.toISOString().slice(0, 19).replace('T', '-').replaceAll(':', '');
  return `${database.replace(/[^\p{L}\p{N}_-]+/gu, '_')}-${stamp}.sql`;
}
