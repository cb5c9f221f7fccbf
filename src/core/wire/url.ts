import type { ConnectOptions, SslMode } from './pg-client';

export const CONNECT_TIMEOUT_MS = 15_000;
export const sslModes = ['disable', 'prefer', 'require', 'verify-full'] as const;

const URL_SHAPE =
  /^postgres(?:ql)?:\/\/(?:([^:/?]*?)(?::([^/?]*))?@)?(\[[^\]]*\]|[^:/?@]*)(?::([^/?@]*))?(?:\/([^?]*))?(?:\?(.*))?$/i;
// These change nothing about where or how safely the link is made.
const IGNORED = ['application_name', 'connect_timeout', 'pgbouncer', 'schema'];

export const isConnectionUrl = (text: string): boolean => /^\s*postgres(ql)?:\/\//i.test(text);

function unescape(part = ''): string {
  try {
    return decodeURIComponent(part);
  } catch {
    throw new Error('The URL has a "%" that starts no escape. Write it as %25.');
  }
}

/** `sslMode` is left out when the URL has none, since the form and libpq default differently. */
export function parseConnectionUrl(url: string) {
  const parts = URL_SHAPE.exec(url.trim());
  if (!parts) throw new Error('Expected a URL like postgresql://user:password@host:5432/database.');
  const [user = '', password = '', host = '', port = '', dbname = ''] = parts
    .slice(1, 6)
    .map(unescape);
  const values: Record<string, string> = {
    user,
    password,
    host,
    port,
    dbname,
    sslmode: '',
    channel_binding: '',
  };
  for (const pair of parts[6]?.split('&').filter(Boolean) ?? []) {
    const [name = '', value = ''] = pair.split(/=(.*)/).map(unescape);
    if (Object.hasOwn(values, name)) values[name] = value;
    else if (!IGNORED.includes(name))
      throw new Error(`The URL option "${name}" is not supported. Remove it.`);
  }
  const sslMode = sslModes.find((mode) => mode === values.sslmode) as SslMode | undefined;
  if (values.sslmode && !sslMode) throw new Error(`sslmode must be one of ${sslModes.join(', ')}.`);
  if (!/^(|disable|prefer|require)$/.test(values.channel_binding!))
    throw new Error('channel_binding must be disable, prefer or require.');
  const portNumber = Number(values.port || 5432);
  if (!/^\d*$/.test(values.port!) || portNumber < 1 || portNumber > 65_535)
    throw new Error('The port must be a whole number from 1 to 65535.');
  return {
    host: values.host!.replace(/^\[|\]$/g, '') || 'localhost',
    port: portNumber,
    user: values.user!,
    password: values.password!,
    database: values.dbname || values.user!,
    requireChannelBinding: values.channel_binding === 'require',
    ...(sslMode && { sslMode }),
  };
}

export function connectionUrl({ user, password, host, port, database }: ConnectOptions): string {
  const escape = encodeURIComponent;
  return `postgresql://${escape(user)}:${escape(password)}@${host}:${port}/${escape(database)}`;
}
