import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { Engine, ServerFiles } from '@/core/ports/engine';
import type { Sockets } from '@/core/ports/socket';
import { asServerUser } from '@/platform/node/server-user';

import { kotlinBridgeCommand } from '../../tools/setup/kotlin';

/** The Android modules' Kotlin on a JVM, behind the interfaces that the app uses. */
export async function startKotlin(prefix = '/nonexistent') {
  const jvm = spawn(...asServerUser([...(await kotlinBridgeCommand()), prefix], '/'), {
    cwd: '/',
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const waiting = new Map<string, (fields: string[]) => void>();
  createInterface(jvm.stdout).on('line', (line) =>
    waiting.get(line.split(' ')[0])?.(line.split(' ')),
  );
  jvm.stdin.on('error', () => undefined);

  async function bytes(method: string, ...args: any[]) {
    const id = String(waiting.size);
    const encoded = args.map((arg) =>
      Buffer.from(arg instanceof Uint8Array ? arg : String(arg)).toString('base64'),
    );
    jvm.stdin.write(`${[id, method, ...encoded].join(' ')}\n`);
    const [, status, value] = await new Promise<string[]>((answer) => waiting.set(id, answer));
    const result = Buffer.from(value, 'base64');
    if (status === 'ok' || status === 'null') return status === 'ok' ? result : null;
    throw Object.assign(new Error(result.toString()), { code: status });
  }
  const call = async (method: string, ...args: any[]): Promise<any> =>
    (await bytes(method, ...args))?.toString() ?? null;
  const forward =
    (method: string, convert: (text: string) => any = (text) => text) =>
    (...args: any[]) =>
      call(method, ...args).then(convert);

  const sockets: Sockets = {
    async connect({ host, port, tls, ca = '', timeoutMs }) {
      const [id, certificate] = (await call('connect', host, port, tls, ca, timeoutMs)).split(' ');
      return {
        id: Number(id),
        certificate: certificate ? Buffer.from(certificate, 'base64') : null,
      };
    },
    read: (id) => bytes('read', id).then((chunk) => (chunk?.length ? chunk : null)),
    write: forward('write'),
    close: forward('close'),
  };
  const engine: Omit<Engine, 'install'> = {
    runToEnd: (program, { args, logFile }, input) =>
      call('runToEnd', program, logFile, input, ...args).then(Number),
    launch: ({ args, logFile }) => call('launch', logFile, ...args),
    isRunning: forward('isRunning', JSON.parse),
    stop: forward('stop'),
    exited: forward('exited', Number),
  };
  const files: ServerFiles = {
    readTail: forward('readTail'),
    writeText: forward('writeText'),
    writeZeros: forward('writeZeros'),
    move: forward('move'),
    remove: forward('remove'),
    sizeOf: forward('sizeOf', Number),
    freeBytes: forward('freeBytes', Number),
  };
  const ended = once(jvm, 'exit');
  return { call, sockets, engine, files, kill: () => (jvm.kill('SIGKILL'), ended) };
}
