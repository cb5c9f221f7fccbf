import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { dirname, join } from 'node:path';
import { createSecureContext, TLSSocket } from 'node:tls';

import type { Sockets } from '@/core/ports/socket';
import { int32, message } from '@/core/wire/messages';
import { execute, selectValue } from '@/core/wire/select';
import { WireClient } from '@/core/wire/wire-client';
import { nodeCrypto } from '@/platform/node/pg-client';
import { nodeServerFiles as files } from '@/platform/node/server-files';
import { asServerUser } from '@/platform/node/server-user';
import { createNodeSockets } from '@/platform/node/sockets';

import { ensureDebianPackages } from '../../../tools/setup/debian';
import { freePort } from '../../../tools/setup/stock-postgresql';
import { startKotlin } from '../../support/kotlin';
import { eventually, withPostgres } from '../../support/postgres';
import { listen, makeCertificates, relayTo } from '../../support/tls';

const certificates = makeCertificates();
const { ca } = certificates;
const hasIpv6 = Object.values(networkInterfaces())
  .flat()
  .some((each) => each?.address === '::1');
let kotlin: Awaited<ReturnType<typeof startKotlin>>;

beforeAll(async () => void (kotlin = await startKotlin()), 600_000);
afterAll(() => kotlin.kill());

describe.each([
  ['Node', 'stock-18', createNodeSockets],
  ['Node', 'stock-15', createNodeSockets],
  ['Kotlin', 'stock-18', () => kotlin.sockets],
] as const)('through the %s socket to %s', (_host, kind, sockets: () => Sockets) => {
  const server = withPostgres(kind);
  const opened: WireClient[] = [];
  afterEach(() => Promise.all(opened.splice(0).map((client) => client.close())));

  async function connect(options: object) {
    const client = new WireClient({ sockets: sockets(), crypto: nodeCrypto });
    opened.push(client);
    await client.connect({ ...server.options, host: 'localhost', ...options });
    return client;
  }
  const outcome = (options: object) =>
    connect(options).then(
      ({ encrypted }) => (encrypted ? 'encrypted' : 'plain'),
      ({ code }) => code,
    );

  async function configure(contents: Record<string, string>, ssl: boolean) {
    const admin = await server.connect();
    const data = await selectValue(admin, 'show data_directory');
    for (const [name, text] of Object.entries(contents))
      await files.writeText(`${data}/${name}`, text);
    await execute(admin, `alter system set ssl = ${ssl}`);
    const loadedAt = await selectValue(admin, 'select pg_conf_load_time()');
    await execute(admin, 'select pg_reload_conf()');
    await eventually(async () =>
      expect(await selectValue(admin, 'select pg_conf_load_time()')).not.toBe(loadedAt),
    );
    return data!;
  }
  const serve = (name: keyof typeof certificates | 'none') =>
    configure(
      { 'server.key': certificates.key, 'server.crt': name === 'none' ? '' : certificates[name] },
      name !== 'none',
    );

  test.each([
    ['good', ['plain', 'encrypted', 'encrypted', 'encrypted']],
    ['commonNameOnly', ['plain', 'encrypted', 'encrypted', 'encrypted']],
    ['expired', ['plain', 'encrypted', 'encrypted', 'certificate']],
    ['wrongName', ['plain', 'encrypted', 'encrypted', 'wrong-host']],
    ['selfSigned', ['plain', 'encrypted', 'encrypted', 'certificate']],
    ['none', ['plain', 'plain', 'ssl-refused', 'ssl-refused']],
  ] as const)('each SSL mode against the certificate: %s', async (name, expected) => {
    await serve(name);
    const modes = [
      { sslMode: 'disable' },
      { sslMode: 'prefer' },
      { sslMode: 'require' },
      { sslMode: 'verify-full', ca },
    ];
    expect(await Promise.all(modes.map(outcome))).toEqual(expected);
  });

  test('a private CA must be imported, an address is checked too, and channel binding is kept', async () => {
    await serve('good');
    expect(await outcome({ sslMode: 'verify-full' })).toBe('certificate');
    expect(
      await outcome({
        sslMode: 'verify-full',
        host: '127.0.0.1',
        ca: certificates.selfSigned + ca,
        requireChannelBinding: true,
      }),
    ).toBe('encrypted');
    expect(await outcome({ sslMode: 'disable', requireChannelBinding: true })).toBe('login');
    const client = await connect({ sslMode: 'verify-full', ca });
    let code: string | undefined;
    void client.query('select pg_sleep(60)').then(({ error }) => (code = error?.code));
    await eventually(async () => (await client.cancel(), expect(code).toBe('57014')));
  });

  (hasIpv6 ? test : test.skip)('an IPv6 address connects, and is checked', async () => {
    const relay = await relayTo(server.options.port, '::1');
    const options = { host: '::1', port: relay.port, sslMode: 'verify-full', ca };
    try {
      await serve('good');
      expect(await outcome(options)).toBe('encrypted');
      await serve('wrongName');
      expect(await outcome(options)).toBe('wrong-host');
    } finally {
      relay.close();
    }
  });

  test('logs in by SCRAM with SASLprep and by md5; clear text needs consent or SSL', async () => {
    const passwords = ['I\u00adX\u00a0ﬁ', 'pass😀ﬁ', 'שלוםaﬁ'];
    server.psql(
      'postgres',
      `${passwords.map((password, n) => `create role s${n} login password '${password}';`).join('')}
      create role plain login password 'p'; create role trusted login; set password_encryption = md5; create role old login password 'o';`,
    );
    await serve('good');
    const rules = [
      'old all md5',
      'plain all password',
      'trusted all trust',
      'all all scram-sha-256',
    ];
    await configure({ 'pg_hba.conf': rules.map((rule) => `host all ${rule}\n`).join('') }, true);
    for (const [n, password] of passwords.entries())
      expect(await outcome({ user: `s${n}`, password })).toBe('plain');
    expect(await outcome({ password: 'wrong' })).toBe('28P01');
    expect(await outcome({ user: 'old', password: 'o' })).toBe('plain');
    expect(await outcome({ user: 'plain', password: 'p' })).toBe('cleartext');
    expect(await outcome({ user: 'plain', password: 'p', allowCleartext: true })).toBe('plain');
    expect(await outcome({ user: 'plain', password: 'p', sslMode: 'require' })).toBe('encrypted');
    for (const user of ['old', 'plain', 'trusted'])
      expect(await outcome({ user, scramOnly: true })).toBe('login');
  });

  test('the host name goes out as SNI', async () => {
    let name: string | undefined;
    const secureContext = createSecureContext({ key: certificates.key, cert: certificates.good });
    const fake = await listen((socket) =>
      socket.once('data', () => {
        socket.write('S');
        new TLSSocket(socket, {
          isServer: true,
          secureContext,
          SNICallback: (given, done) => ((name = given), done(null, secureContext)),
        })
          .on('error', () => {})
          .on('data', () => socket.destroy());
      }),
    );
    await outcome({ port: fake.port, sslMode: 'require' });
    fake.close();
    expect(name).toBe('localhost');
  });

  test.each([
    ['never answers', 'require', null, 'timeout'],
    ['never answers', 'disable', null, 'timeout'],
    ['sends bytes ahead of the handshake', 'require', Buffer.from('Sinjected'), 'unreachable'],
    ['asks for GSSAPI', 'disable', message('R', int32(7)), 'login'],
    ['skips the login', 'disable', message('Z', Buffer.from('I')), 'protocol'],
  ])('a server that %s (%s)', async (_name, sslMode, reply, code) => {
    const fake = await listen((socket) => socket.once('data', () => reply && socket.write(reply)));
    expect(await outcome({ port: fake.port, sslMode, timeoutMs: reply ? 15_000 : 300 })).toBe(code);
    fake.close();
  });

  test('a link cut in the middle of a result is lost, not a short result', async () => {
    const relay = await relayTo(server.options.port);
    const client = await connect({ port: relay.port });
    await expect(
      client.query('select generate_series(1, 50000000)', { onProgress: relay.cut }),
    ).rejects.toMatchObject({ code: 'lost' });
    relay.close();
  });

  test('works through a default PgBouncer', async () => {
    ensureDebianPackages(['pgbouncer']);
    const [folder, port] = [dirname(await serve('none')), await freePort()];
    await files.writeText(join(folder, 'users'), `"postgres" "${server.options.password}"\n`);
    await files.writeText(
      join(folder, 'pool.ini'),
      `[databases]\n* = host=127.0.0.1 port=${server.options.port}\n[pgbouncer]\nlisten_addr=127.0.0.1\nlisten_port=${port}\nunix_socket_dir=\nauth_type=scram-sha-256\nauth_file=${folder}/users\n`,
    );
    const pooler = spawn(
      ...asServerUser(['/usr/sbin/pgbouncer', join(folder, 'pool.ini')], folder),
      { stdio: 'ignore' },
    );
    try {
      await eventually(async () =>
        expect(await selectValue(await connect({ port, sslMode: 'prefer' }), 'select 1 + 1')).toBe(
          '2',
        ),
      );
    } finally {
      pooler.kill('SIGKILL');
      await once(pooler, 'exit');
    }
  });
});
