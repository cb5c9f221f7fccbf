import fc from 'fast-check';

import { quoteLiteral } from '@/core/sql/quoting';
import { execute } from '@/core/wire/select';

import { withPostgres } from '../../support/postgres';

const server = withPostgres();

const within = (min: number, max: number) =>
  fc.integer({ min, max }).map((code) => String.fromCodePoint(code));
const character = fc.oneof(
  fc.constantFrom(...'a1 \u00a0\u00ad\u200b\ufe0fﬁª²\u0301ש\ufb2a\u0627\ufefb😀'),
  within(0x80, 0x33ff),
  within(0xf900, 0xffff),
  within(0x10000, 0x2ffff),
);

test('any password that the server accepts logs in', async () => {
  const admin = await server.connect();
  await execute(admin, 'set scram_iterations = 1; create user u');
  await fc.assert(
    fc.asyncProperty(
      fc.array(character, { minLength: 1, maxLength: 3 }),
      // Each changes under normalization, which shows whether the rest forbade it.
      fc.constantFrom('ﬁ', '\ufb2a', '²'),
      async (characters, last) => {
        const password = characters.join('') + last;
        await execute(admin, `alter user u password ${quoteLiteral(password)}`);
        const client = await server.connect('postgres', { user: 'u', password });
        expect(client.parameter('session_authorization')).toBe('u');
        await client.close();
      },
    ),
    { seed: 4013, numRuns: 400 },
  );
});
