-- One of each thing that a database can hold, in the SQL of PostgreSQL 15.
create role "Odd ""Role"", =/x";
create role reader;
create role keeper;
create schema "Odd ""Schema"".x" authorization keeper;
create schema app;
comment on schema app is E'two\nlines, a '' and a \\';
comment on schema public is 'changed';
grant usage on schema app to reader, keeper, "Odd ""Role"", =/x";
grant create on schema public to reader;
revoke usage on schema public from public;
create extension citext with schema app;
create extension btree_gist;
revoke execute on function app.citext_cmp(app.citext, app.citext) from public;
grant execute on function pg_catalog.pg_ls_dir(text) to reader;

create collation app.plain (locale = 'C');
create conversion app.to_utf for 'LATIN1' to 'UTF8' from iso8859_1_to_utf8;
create type mood as enum ('sad', 'it''s ok', 'happy');
alter type mood add value 'bored' before 'sad';
create type nothing as enum ();
create type pair as (a int, gone int, "B b" text collate app.plain, m mood[]);
alter type pair drop attribute gone;
comment on column pair."B b" is 'second';
create type span as range (subtype = float8, subtype_diff = float8mi, multirange_type_name = spans);
create type unfinished;
create domain positive as numeric(8, 2) default 1 not null constraint above_zero check (value > 0);
alter domain positive add constraint small check (value < 1000) not valid;
comment on constraint above_zero on domain positive is 'checked';
revoke usage on type mood from public;
create type myint;
create function myint_in(cstring) returns myint strict immutable language internal as 'int4in';
create function myint_out(myint) returns cstring strict immutable language internal as 'int4out';
create type myint (input = myint_in, output = myint_out, like = int4);
create cast (myint as int) without function as assignment;
create cast (mood as varchar) with inout;
create function pl2_handler() returns language_handler language c as '$libdir/plpgsql', 'plpgsql_call_handler';
create trusted language pl2 handler pl2_handler;
create access method heap2 type table handler heap_tableam_handler;

create sequence counter as smallint start 10 increment -2 minvalue -50 maxvalue 50 cache 2 cycle;
select nextval('counter');
create unlogged sequence unused;
grant usage on sequence counter to reader;
create table account (
  id int generated always as identity (start 5) primary key with (fillfactor = 70),
  gone int,
  number serial unique deferrable initially deferred,
  email app.citext not null check (email like '%@%'),
  note text collate "C" default E'tab\there',
  n int, twice int generated always as (n * 2) stored,
  price positive, m mood, p pair, s span, raw bytea, f float8, i interval, cash money, j jsonb,
  own myint, parent int references account on delete set null
) with (fillfactor = 80, toast.autovacuum_enabled = false);
alter table account drop column gone;
alter table account alter note set storage external, alter note set compression pglz,
  alter n set statistics 50, alter n set (n_distinct = 10), cluster on account_pkey;
insert into account (email, note, n, m, p, s, raw, f, i, cash, j, own) values
  ('a@b', E'\\.\n\\.\r\n;''--', 1, 'it''s ok', '(1,"x y",{sad})', '[1,2)', '\x00ff0a', 0.1::float8 + 0.2, '-1 day +2 hours', 12.34, '{"k": "\u00e9"}', '7'),
  ('c@d', null, null, null, null, null, '', 'NaN', null, null, null, null),
  ('e@f', '\N 🐘 à', 3, null, null, 'empty', null, 1e-320, null, null, 'null', null);
update account set parent = 7 where id = 5;
alter table account add constraint later check (n > 100) not valid;
create unique index "lower email" on account (lower(note) desc nulls last) include (n) where n > 0;
alter index "lower email" alter column 1 set statistics 30;
create statistics account_stats (ndistinct) on n, note from account;
alter statistics account_stats set statistics 20;
comment on table account is 'people';
comment on column account.email is 'where';
comment on constraint account_email_check on account is 'shape';
comment on constraint account_pkey on account is 'key';
comment on index account_pkey is 'its index';
comment on sequence account_id_seq is 'ids';
grant select, update on account to keeper with grant option;
grant select (email), update (note) on account to "Odd ""Role"", =/x";
grant usage on schema public to keeper;
set role keeper;
grant select on account to reader;
reset role;
revoke truncate on account from postgres;

create table "Odd ""Schema"".x"."a;b
\! echo '--" ("select" int, "co""l
\." text, "ü🐘" int, "system_user" int, "json" int);
insert into "Odd ""Schema"".x"."a;b
\! echo '--" values (1, '', 2);
create table no_columns ();
insert into no_columns default values;
create table only_generated (g int generated always as (1) stored);
insert into only_generated default values;
create unlogged table scratch (a int not null) using heap2;
create unique index scratch_a on scratch (a);
alter table scratch replica identity using index scratch_a, owner to keeper;
grant all on scratch to reader;
create table typed of pair (a with options not null default 3);
create table booking (room int, during tsrange, exclude using gist (room with =, during with &&));
alter table booking replica identity full;

create table base (a int default 1, b text not null, c int, d int default 4, g int generated always as (a + 1) stored, check (a > 0), check (a < 99) no inherit);
create table mixin (e int);
create table child (f int, b text) inherits (base, mixin);
alter table only child alter a set default 2, alter c set not null, alter d drop default;
insert into base (b) values ('base');
insert into child (b, c) values ('child', 1);

create table event (id int, day date not null, who int references account, kind text check (kind <> ''), primary key (id, day)) partition by range (day);
create table event_old partition of event for values from (minvalue) to ('2020-01-01') partition by hash (id);
create table event_old_0 partition of event_old for values with (modulus 2, remainder 0);
create table event_old_1 partition of event_old for values with (modulus 2, remainder 1);
create table app.event_rest (kind text constraint event_kind_check check (kind <> ''), who int, day date not null, id int not null);
alter table event attach partition app.event_rest default;
create index on event (kind);
create table remark (id int, day date, foreign key (id, day) references event);
insert into event select n, date '2019-12-29' + n, 5, 'k' from generate_series(1, 6) n;
insert into remark values (1, '2019-12-30');

create function shout() returns trigger language plpgsql as $$ begin raise exception 'fired; %', $q$;$q$; end $$;
create trigger on_event before insert on event for each row execute function shout();
alter table event_old_1 disable trigger on_event;
create constraint trigger on_remark after insert on remark deferrable for each row execute function shout();
alter table remark enable replica trigger on_remark;
comment on trigger on_event on event is 'loud';
create rule keep as on delete to remark do instead (select 1; select 2);
alter table remark disable rule keep;
create function crlf() returns text language sql security definer set search_path = '' as E'select ''a\r\nb''';
revoke all on function crlf from public;
create function total(variadic int[] default '{}') returns bigint stable
  begin atomic select case when true then count(*) end from account; end;
create procedure tidy(inout a int, out b text) language sql as 'select 1, ''x''';
comment on procedure tidy is 'neat';
create aggregate tally(*) (sfunc = int8inc, stype = int8, initcond = '0', parallel = safe, combinefunc = int8pl);
create aggregate moving(int) (sfunc = int4pl, stype = int, msfunc = int4pl, minvfunc = int4mi, mstype = int, sortop = <);
create aggregate middle(float8 order by float8) (sfunc = ordered_set_transition, stype = internal, finalfunc = percentile_cont_float8_final);
comment on aggregate tally(*) is 'counts';
grant execute on function middle(float8, float8) to reader;
create operator === (function = int4eq, leftarg = int, rightarg = int, commutator = ===, negator = !==, restrict = eqsel, hashes);
create operator app.@@- (function = int4um, rightarg = int);
comment on operator app.@@- (none, int) is 'minus';
create operator class my_hash for type int using hash as operator 1 ===, function 1 hashint4(int);
alter operator family my_hash using hash add operator 1 = (int, bigint);
create index on mixin using hash (e my_hash);
create text search dictionary app.words (template = simple, stopwords = english);
create text search configuration app.search (copy = english);
alter text search configuration app.search alter mapping for asciiword with app.words, english_stem;
create text search template app.plain (init = dsimple_init, lexize = dsimple_lexize);
create text search parser app.parts (start = prsd_start, gettoken = prsd_nexttoken, end = prsd_end, lextypes = prsd_lextype);

-- Cycles: through a default, a check, a domain and a view.
create table ring (a int);
create function ring_size() returns bigint begin atomic select count(*) from ring; end;
create function ring_ok(ring) returns boolean language sql as 'select true';
alter table ring alter a set default ring_size(), add check (ring_ok(ring));
insert into ring default values;
create domain looped as int;
create function looped_ok(looped) returns boolean language sql as 'select true';
alter domain looped add check (looped_ok(value));
create view a_loop as select 1 as one;
create function loop_rows() returns setof a_loop language sql as 'select 1';
create or replace view a_loop with (security_barrier) as select one from loop_rows();

create view by_key as select id, email from account group by id;
create view adults with (check_option = local) as select n, note from account where n > 1;
alter view adults alter n set default 18;
comment on column adults.n is 'age';
create materialized view z_first with (fillfactor = 60) as select * from by_key;
create materialized view a_second as select count(*) from z_first;
create materialized view hollow as select 1 as one with no data;
create unique index on z_first (id);

create table secret (owner name, body text);
insert into secret values ('reader', 'mine'), ('keeper', 'theirs');
alter table secret enable row level security, force row level security;
create policy own on secret for select to reader, keeper using (owner = current_user);
create policy "Not empty" on secret as restrictive for update using (true) with check (body <> '');
comment on policy own on secret is 'yours';

create foreign data wrapper nowhere options (debug 'true');
create server far type 't' version '1' foreign data wrapper nowhere options (host 'it''s');
create user mapping for reader server far options ("user" 'r');
create user mapping for public server far;
grant usage on foreign server far to reader;
create foreign table distant (a int options (name 'b') not null) server far options (path 'x');
create publication news for table account (id, n) where (n > 0) with (publish = 'insert');
create publication odd for tables in schema "Odd ""Schema"".x";
select lo_from_bytea(70001, convert_to(repeat('0123456789', 30000), 'UTF8')), lo_create(70002);
comment on large object 70001 is 'big';
grant select on large object 70001 to reader;
alter default privileges for role keeper in schema app grant select on tables to reader;
alter default privileges revoke execute on functions from public;
create function on_ddl() returns event_trigger language plpgsql as 'begin raise exception ''no''; end';
create event trigger watch on ddl_command_start when tag in ('CREATE TABLE', 'GRANT') execute function on_ddl();
