import { create } from 'zustand';

import { Supervisor } from '@/core/server/supervisor';
import { cryptography, engine, serverFiles } from '@/platform/native-services';

import { createPgClient, vault } from '../services';

export const localServer = new Supervisor({
  engine,
  files: serverFiles,
  crypto: cryptography,
  vault,
  createClient: createPgClient,
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
});

export const useLocalServer = create(() => localServer.status());

localServer.subscribe((state) => useLocalServer.setState(state));
