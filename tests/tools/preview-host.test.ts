import { request } from 'node:http';

import { WebSocket } from 'ws';

import { startHost } from '../../tools/preview/host';
import { scratchFolder } from '../support/postgres';

test('a link needs our Host, our Origin and the token', async () => {
  const host = await startHost(scratchFolder(), { forPage: () => ({}), close: async () => {} }, 0);
  const { origin, hash, port } = new URL(host.url);
  const links = (token: string, options: object) =>
    new Promise((resolve) =>
      new WebSocket(`ws://127.0.0.1:${port}/host?token=${token}`, options)
        .on('open', () => resolve(true))
        .on('error', () => resolve(false)),
    );
  const token = hash.slice(1);
  expect(await links(token, { origin })).toBe(true);
  expect(await links('0'.repeat(token.length), { origin })).toBe(false);
  expect(await links(token, { origin: 'http://elsewhere.test' })).toBe(false);
  expect(
    await links(token, {
      origin: `http://elsewhere.test:${port}`,
      headers: { host: `elsewhere.test:${port}` },
    }),
  ).toBe(false);
  expect(
    await new Promise((resolve) =>
      request(origin, { headers: { host: 'elsewhere.test' } }, (response) =>
        resolve(response.statusCode),
      ).end(),
    ),
  ).toBe(403);
  host.close();
});
