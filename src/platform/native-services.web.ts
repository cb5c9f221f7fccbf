import type { Cryptography } from '@/core/ports/crypto';
import type { Engine, ServerFiles } from '@/core/ports/engine';
import type { SecureStorage } from '@/core/ports/secrets';
import type { Sockets } from '@/core/ports/socket';

import { hostService } from './preview-host.web';

export const cryptography = hostService<Cryptography>('cryptography');
export const sockets = hostService<Sockets>('sockets');
export const secureStorage = hostService<SecureStorage>('secureStorage');
export const engine = hostService<Engine>('engine');
export const serverFiles = hostService<ServerFiles>('serverFiles');
