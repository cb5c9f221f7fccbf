import { backUp, restore } from '../support/backup';
import { withPostgres } from '../support/postgres';

const server = withPostgres();

test('5,000 tables with keys come back in one transaction', async () => {
  const original = server.newDatabase(`do $$ begin for n in 1..5000 loop
    execute format('create table t%s (id serial primary key, note text)', n); end loop; end $$`);
  const report = await restore(server, server.newDatabase(), (await backUp(server, original)).text);
  expect(report).toMatchObject({ status: 'done', errors: [] });
  expect(server.psql(report.database, 'select count(*) from pg_stat_user_indexes')).toBe('5000\n');
}, 900_000);
