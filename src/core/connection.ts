import { z } from 'zod';

import { sslModes } from './wire/url';

export const connectionSchema = z.object({
  id: z.string(),
  name: z.string(),
  host: z.string(),
  port: z.int(),
  database: z.string(),
  user: z.string(),
  sslMode: z.enum(sslModes),
  ca: z.string().optional(),
  requireChannelBinding: z.boolean(),
  passwordSaved: z.boolean(),
  createdAt: z.number(),
  lastUsedAt: z.number().nullable(),
});

/** A saved remote server. Its password is in the vault, never here. */
export type Connection = z.infer<typeof connectionSchema>;

export const isSameLink = (a: Connection, b: Connection): boolean =>
  (['host', 'port', 'user', 'sslMode', 'ca', 'requireChannelBinding'] as const).every(
    (field) => a[field] === b[field],
  );

const PORT_RULE = 'Enter a whole number from 1 to 65535.';

export const connectionFormSchema = (otherNames: string[]) =>
  connectionSchema
    .pick({ sslMode: true, ca: true, requireChannelBinding: true, passwordSaved: true })
    .extend({
      name: z
        .string()
        .trim()
        .refine(
          (name) => name !== '' && [...name].length <= 60,
          'Enter a name of 1 to 60 characters.',
        )
        .refine(
          (name) => !otherNames.some((other) => other.toLowerCase() === name.toLowerCase()),
          'Another connection has this name.',
        ),
      host: z
        .string()
        .trim()
        .min(1, 'Enter a host name or an IP address.')
        .regex(/^\S*$/, 'A host cannot contain spaces.')
        .regex(/^(?![^:]*:\d+$)/, 'Put the port in its own field.')
        .transform((host) => host.replace(/^\[(.*)\]$/, '$1')),
      port: z
        .string()
        .trim()
        .regex(/^\d+$/, PORT_RULE)
        .transform(Number)
        .pipe(z.number().min(1, PORT_RULE).max(65_535, PORT_RULE)),
      database: z.string().trim().min(1, 'Enter a database.'),
      user: z.string().trim().min(1, 'Enter a user.'),
      password: z.string(),
    });

export type ConnectionFormInput = z.input<ReturnType<typeof connectionFormSchema>>;
export type ConnectionDraft = z.output<ReturnType<typeof connectionFormSchema>>;

export const isLoopback = (host: string): boolean =>
  /^(localhost|127(\.\d+){3}|\[?::1\]?)$/i.test(host.trim());

/** The certificates of a PEM file, without whatever else it holds, such as a private key. */
export function certificatesIn(pem: string): string[] {
  return (
    pem
      .replaceAll('\r', '')
      .match(/-----BEGIN CERTIFICATE-----[\w+/=\s]+-----END CERTIFICATE-----/g) ?? []
  );
}
