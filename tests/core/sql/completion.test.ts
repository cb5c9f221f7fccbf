import fc from 'fast-check';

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
    create table review (author_id int, stars int); create sequence counter;
    create function shelf() returns setof author as 'table author' language sql;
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
  ['select distinct | from author', ['id', 'name']],
  ['select distinct on (id) na| from author', ['name']],
  ['select * from author where id is distinct from |', ['id', 'name']],
  ['insert into book (title) select | from author', ['id', 'name', 'author']],
  ['insert into book (title) select name from author returning ti|', ['title']],
  ['insert into author values (1) on conflict (id) do update set name = excluded.n|', ['name']],
  ['select * from book b join au|', ['author', 'author ON author.id = b.author_id']],
  ['select * from book b join review r on |', ['r.author_id = b.author_id']],
  ['select ai| from book', ['author_id']],
  ['select | from shelf()', ['id', 'name']],
  ["select e.| from jsonb_each('{}') e", ['key', 'value']],
  ['select * from generate_se|', ['generate_series']],
  ['select s.| from staff s', ['badge']],
  ['select * from (hr.|', ['staff']],
  ['create table x (a int references author (|', ['id', 'name']],
  ['create table x (a int, b int, primary key (a, |', ['b']],
  ['alter table only author add column born da|', ['date']],
  ['alter table author drop |', ['id', 'name', 'COLUMN']],
  ['drop index if exists |', ['author_pkey']],
  ['alter sequence |', ['counter']],
  ['create extension if not exists uu|', ['"uuid-ossp"']],
  ['revoke select on book from |', ['postgres']],
  ['show work|', ['work_mem']],
  ['set search_path to |', ['hr', 'public']],
  ['explain analyze select * from bo|', ['book']],
  ['\\d|', ['d', 'dt']],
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
  ['alter table book rename to |', []],
  ["select 'from |", []],
  ['select 1 -- from |', []],
  ['select /* from | */', []],
  ['select $$ from |$$', []],
])('%s offers exactly %j', (text, all) => {
  expect(at(text)).toEqual(all);
});

test.each([
  ['select * from book |', 'WHERE'],
  ['select * from book b left |', 'JOIN'],
  ['select * from book b join author a |', 'ON'],
  ['select * from book where title |', 'IS NULL'],
  ['select * from book where title is not |', 'NULL'],
  ['select * from book where title not |', 'IN'],
  ["select * from book where title = 'a' |", 'AND'],
  ['select * from book order |', 'BY'],
  ['select * from book order by title |', 'DESC'],
  ['select case when id > 1 |', 'THEN'],
  ['select case when id > 1 then 2 end |', 'FROM'],
  ['select count(*) over (|', 'PARTITION BY'],
  ['with w as (select 1) |', 'SELECT'],
  ['insert |', 'INTO'],
  ['insert into hr.staff (badge) |', 'VALUES'],
  ['update book b |', 'SET'],
  ['delete from book |', 'WHERE'],
  ['create |', 'TABLE'],
  ['create temp table x (id int |', 'NOT NULL'],
  ['create unique index i |', 'ON'],
  ['alter table book |', 'ADD COLUMN'],
  ['grant select on book |', 'TO'],
  ['begin isolation level |', 'READ COMMITTED'],
])('the likeliest keyword after %s is %s', (text, keyword) => {
  expect(at(text)[0]).toBe(keyword);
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

test('any run of SQL words gets suggestions without an error', () => {
  const words = `select from join on using ( ) ( , . ; * :: \\ book b hr "x" 'y' 1 with as insert into values
    conflict update set create alter drop table add references key grant to case end union distinct`;
  const word = fc.constantFrom(...words.split(/\s+/));
  fc.assert(
    fc.property(fc.array(word, { size: 'medium' }), fc.array(word), (before, after) => {
      expect(at(`${before.join(' ')} |${after.join(' ')}`).join()).not.toContain('undefined');
    }),
    { seed: 11, numRuns: 3000 },
  );
});
