import * as SecureStore from 'expo-secure-store';
import QuickCrypto from 'react-native-quick-crypto';

import type { Engine, ServerFiles } from '@/core/ports/engine';
import type { SecureStorage } from '@/core/ports/secrets';
import type { Sockets } from '@/core/ports/socket';

import { PgServer } from '../../modules/pg-server';
import { PgSocket } from '../../modules/pg-socket';
import { adaptCrypto } from './crypto-adapter';

const nullIfEmpty = (bytes: Uint8Array) => (bytes.length > 0 ? bytes : null);

export const cryptography = adaptCrypto(
  QuickCrypto as unknown as Parameters<typeof adaptCrypto>[0],
);

export const sockets: Sockets = {
  async connect({ host, port, tls, ca, timeoutMs }) {
    const { id, certificate } = await PgSocket.connect(host, port, tls, ca ?? null, timeoutMs);
    return { id, certificate: nullIfEmpty(certificate) };
  },
  read: (id) => PgSocket.read(id).then(nullIfEmpty),
  write: (id, bytes) => PgSocket.write(id, bytes),
  close: (id) => PgSocket.close(id),
};

const thisDeviceOnly = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  // An entry whose keystore key was lost may throw; it is then as good as missing.
  get: (key) =>
    SecureStore.getItemAsync(key, thisDeviceOnly).catch((cause: Error) =>
      /decrypt/i.test(cause.message) ? null : Promise.reject(cause),
    ),
  set: (key, value) => SecureStore.setItemAsync(key, value, thisDeviceOnly),
  remove: (key) => SecureStore.deleteItemAsync(key, thisDeviceOnly),
};

export const engine: Engine = {
  install: () => PgServer.install(),
  runToEnd: (program, { args, logFile }, input) => PgServer.runToEnd(program, args, logFile, input),
  launch: ({ args, logFile }) => PgServer.launch(args, logFile),
  isRunning: () => PgServer.isRunning(),
  stop: (signal) => PgServer.stop(signal),
  exited: () => PgServer.exited(),
};

export const serverFiles: ServerFiles = PgServer;
