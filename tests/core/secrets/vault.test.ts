import { createVault } from '@/core/secrets/vault';
import { nodeCrypto } from '@/platform/node/pg-client';

function setUp() {
  const stored = new Map<string, string>();
  const storage = {
    get: async (key: string) => stored.get(key) ?? null,
    set: async (key: string, value: string) => void stored.set(key, value),
    remove: async (key: string) => void stored.delete(key),
  };
  return { stored, vault: createVault(storage, nodeCrypto) };
}

test('each write takes a fresh 12-byte IV, and first writes share one key', async () => {
  const { stored, vault } = setUp();
  await Promise.all([vault.write('a', 'pä55😀'), vault.write('b', 'pä55😀')]);
  const [a, b] = ['a', 'b'].map((id) => JSON.parse(stored.get(`secret.${id}`)!));
  expect(Buffer.from(a.iv, 'base64')).toHaveLength(12);
  expect(a.iv).not.toBe(b.iv);
  expect([await vault.read('a'), await vault.read('b')]).toEqual(['pä55😀', 'pä55😀']);
});

test("another connection's entry, or a lost key, reads as missing", async () => {
  const { stored, vault } = setUp();
  await vault.write('a', 'secret');
  stored.set('secret.b', stored.get('secret.a')!);
  expect(await vault.read('b')).toBeNull();
  await vault.destroyKey();
  await vault.write('c', 'under a new key');
  expect(await vault.read('a')).toBeNull();
});
