import type { Cryptography } from '../ports/crypto';
import type { PasswordVault, SecureStorage } from '../ports/secrets';
import { decodeText, encodeText, fromBase64, toBase64 } from '../text';
import { createQueue } from '../time';

const KEY_NAME = 'vault-key.1';
const entryName = (id: string) => `secret.${id}`;

interface SecretEntry {
  version: 1;
  cipherText: string;
  iv: string;
}

/** Each entry is bound to its id, so one connection's cipher text is of no use to another. */
export function createVault(storage: SecureStorage, crypto: Cryptography) {
  // Two first writes at once would otherwise each make a key.
  const inOrder = createQueue();

  async function keyForWriting(): Promise<Uint8Array> {
    const stored = await storage.get(KEY_NAME);
    if (stored !== null) return fromBase64(stored);
    const key = await crypto.randomBytes(32);
    await storage.set(KEY_NAME, toBase64(key));
    return key;
  }

  const vault: PasswordVault = {
    async read(id) {
      const [key, stored] = await Promise.all([storage.get(KEY_NAME), storage.get(entryName(id))]);
      if (key === null || stored === null) return null;
      try {
        const { iv, cipherText } = JSON.parse(stored) as SecretEntry;
        return decodeText(
          await crypto.decrypt(
            fromBase64(key),
            fromBase64(iv),
            fromBase64(cipherText),
            encodeText(id),
          ),
        );
      } catch {
        return null;
      }
    },
    write: (id, password) =>
      inOrder(async () => {
        const iv = await crypto.randomBytes(12);
        const sealed = await crypto.encrypt(
          await keyForWriting(),
          iv,
          encodeText(password),
          encodeText(id),
        );
        const entry: SecretEntry = { version: 1, cipherText: toBase64(sealed), iv: toBase64(iv) };
        await storage.set(entryName(id), JSON.stringify(entry));
      }),
    remove: (id) => storage.remove(entryName(id)),
  };
  return { ...vault, destroyKey: () => storage.remove(KEY_NAME) };
}
