import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { join } from 'node:path';

import { scratchFolder } from './postgres';

/** A CA of the test's own, and server certificates that are good or bad in one way each. */
export function makeCertificates() {
  const folder = scratchFolder();
  const openssl = (args: string) =>
    execFileSync('openssl', args.split(' '), { cwd: folder, stdio: 'pipe' });
  const read = (name: string) => readFileSync(join(folder, name), 'utf8');
  const newKey = '-newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes';
  openssl(`req -x509 ${newKey} -keyout ca.key -out ca.crt -subj /CN=authority -days 30`);
  openssl(`req ${newKey} -keyout key -out request -subj /CN=localhost`);
  const sign = (names: string, options: string) => {
    writeFileSync(
      join(folder, 'extensions'),
      names ? `subjectAltName=${names}` : 'basicConstraints=CA:FALSE',
    );
    return openssl(`x509 -req -in request -extfile extensions ${options}`).toString();
  };
  const [ours, byCa] = ['DNS:localhost,IP:127.0.0.1,IP:::1', '-CA ca.crt -CAkey ca.key'];
  return {
    ca: read('ca.crt'),
    key: read('key'),
    good: sign(ours, `${byCa} -days 30 -sha384`),
    commonNameOnly: sign('', `${byCa} -days 30`),
    expired: sign(ours, `${byCa} -days -1`),
    wrongName: sign('DNS:elsewhere.test', `${byCa} -days 30`),
    selfSigned: sign(ours, '-key key -days 30'),
  };
}

/** A server on loopback that behaves as the test says. */
export async function listen(onSocket: (socket: Socket) => void, host = '127.0.0.1') {
  const sockets: Socket[] = [];
  const server = createServer(
    (socket) => (sockets.push(socket.on('error', () => {})), onSocket(socket)),
  );
  await once(server.listen(0, host), 'listening');
  const cut = () => sockets.splice(0).forEach((socket) => socket.destroy());
  return {
    port: (server.address() as AddressInfo).port,
    cut,
    close: () => (cut(), server.close()),
  };
}

/** Stands between the app and a server, so that a test can cut the link. */
export async function relayTo(port: number, host?: string) {
  const links: Socket[] = [];
  const relay = {
    refusing: false,
    /** The open links pass nothing on from now, and do not close. */
    silence: () => links.splice(0).forEach((socket) => socket.unpipe()),
    ...(await listen((near) => {
      if (relay.refusing) return void near.destroy();
      const far = connect(port, '127.0.0.1').on('error', () => {});
      links.push(near, far);
      near
        .pipe(far)
        .pipe(near)
        .on('close', () => far.destroy());
    }, host)),
  };
  return relay;
}
