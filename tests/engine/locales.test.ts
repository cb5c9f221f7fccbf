import { selectValue } from '@/core/wire/select';

import { withPostgres } from '../support/postgres';

const server = withPostgres();
const sql = async (text: string) => selectValue(await server.connect(), text);

beforeAll(() => sql('create extension pg_trgm; create extension ltree; create extension citext'));

test.each([
  "create database d template template0 locale 'en_US.UTF-8'",
  "create collation c (locale = 'en_US.UTF-8')",
])('a locale that the engine cannot sort by is refused with the choices: %s', async (statement) => {
  await expect(sql(statement)).rejects.toThrow(/cannot sort by locale[^]*PG_UNICODE_FAST/);
});

test.each(['lc_monetary', 'lc_numeric', 'lc_time'])(
  '%s refuses a locale that it would ignore',
  async (setting) => {
    await expect(sql(`set ${setting} = 'de_DE.UTF-8'`)).rejects.toThrow('invalid value');
    expect(await sql(`set ${setting} = 'C'; show ${setting}`)).toBe('C');
  },
);

// The answers are those of stock PostgreSQL 18 on glibc's C.UTF-8.
test.each([
  ["similarity('Müller', 'Möller')", '0.4'],
  ["similarity('привет', 'привед')", '0.5555556'],
  ["'é.b'::ltree", 'é.b'],
  ["'É'::citext = 'é'", 't'],
  ["to_tsvector('simple', 'a—b «Été» “quoted”')", "'a':1 'b':2 'quoted':4 'été':3"],
  ["to_tsvector('simple', 'हिन्दी，日本語。٣')", "'٣':3 'हिन्दी':1 '日本語':2"],
])('letters beyond ASCII are letters, and punctuation is not: %s', async (expression, answer) => {
  expect(await sql(`select ${expression}`)).toBe(answer);
});
