import { readMetadata, type Metadata } from '@/core/catalog/metadata';
import { SAMPLE_QUERIES } from '@/core/server/sample-shop';
import { suggest } from '@/core/sql/completion/suggest';
import { snippets } from '@/core/sql/snippets';

import { withPostgres } from '../../support/postgres';

const server = withPostgres();
let metadata: Metadata;

beforeAll(async () => {
  const database = server.newDatabase(`
    create table author (id int primary key, name text);
    create table book (id int, author_id int references author, title text, "Page Count" int);
    create table "OrderLine" (qty int); create table "user" (login text); create table t (id int); create table tags (tag text);
    create schema hr; create table hr.staff (badge int); create view titles as select title from book;
    create function twice(n int) returns int return n * 2;`);
  metadata = await readMetadata(await server.connect(database));
});

const at = (marked: string) =>
  suggest(marked.replace('|', ''), marked.indexOf('|'), metadata).suggestions.map(
    ({ insert }) => insert,
  );

test.each([
  ['SELECT * FROM t|', ['t', 'tags', 'titles']],
  ['select * from ord|', ['"OrderLine"']],
  ['select * from "Ord|', ['"OrderLine"']],
  ['select * from us|', ['"user"']],
  ['select * from sta|', ['hr.staff']],
  ['select * from author, b|', ['book']],
  ['select * from book b join |', ['author']],
  ['select * from book b join author a on |', ['a.id = b.author_id']],
  ['select * from author join book on |', ['book.author_id = author.id']],
  ['select ti| from book', ['title']],
  ['select | from author a, book b', ['a.id', 'name', 'b.id']],
  ['select * from book where pa|', ['"Page Count"']],
  ['select twi|', ['twice']],
  ['sel|', ['SELECT']],
  ['select * fr|', ['FROM']],
  ['select * from book wh|', ['WHERE']],
  ['select 1::timest|', ['timestamptz']],
  ['with recent as (select 1) select * from rec|', ['recent']],
  ['select title as heading from book order by hea|', ['heading']],
  ['select * from author where exists (select 1 from book where |', ['id', 'author_id']],
  ['select extract(year from ti|) from book', ['title']],
  ['create table x (id in|', ['int']],
  ['\\d bo|', ['book']],
  ['drop table if exists au|', ['author']],
  ['drop view |', ['titles']],
  ['drop view if exists t|', ['titles']],
  ['\\dv |', ['titles']],
])('%s starts with %j', (text, first) => {
  expect(at(text).slice(0, first.length)).toEqual(first);
});

test.each([
  ['select length(a.| from author a, book b', ['id', 'name']],
  ['select * from hr.|', ['staff']],
  ['select s.| from hr.staff as s; select 1 from book s', ['badge']],
  [
    'select x.| from (select name as who, count(*), a.id::text from author a) x',
    ['who', 'count', 'id'],
  ],
  ['with w (p, q) as (select 1, 2), v as (select * from w) select v.| from v', ['p', 'q']],
  ['select * from author a where id in (select 1 from book b where a.|)', ['id', 'name']],
  ['select a.id from book a union select a.| from author a', ['id', 'name']],
  ['insert into book (id, |', ['author_id', 'title', '"Page Count"']],
  ['update author set id = 1, |', ['id', 'name']],
  ['select * from author join book using (|', ['id']],
  ["select 'from |", []],
  ['select 1 -- from |', []],
  ['select /* from | */', []],
  ['select $$ from |$$', []],
])('%s offers exactly %j', (text, all) => {
  expect(at(text)).toEqual(all);
});

test('an edit far above the cursor in a long script is noticed', () => {
  const filler = 'select 1;\n'.repeat(5000);
  expect(at(`${filler}select a.| from author a`)).toEqual(['id', 'name']);
  expect(at(`select $$${filler.slice(9)}select a.| from author a`)).toEqual([]);
});

test('every prefix of real queries gets a replaceable range around the cursor', () => {
  for (const script of [SAMPLE_QUERIES, ...snippets.map(({ sql }) => sql)]) {
    for (let cursor = 0; cursor <= script.length; cursor++) {
      for (const text of [script.slice(0, cursor), script]) {
        const { from, to } = suggest(text, cursor, metadata);
        expect(from <= cursor && cursor <= to && to <= text.length).toBe(true);
      }
    }
  }
});
