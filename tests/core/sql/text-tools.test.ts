import { formatScript } from '@/core/sql/format';
import { quoteIfNeeded } from '@/core/sql/quoting';
import { redactPasswords } from '@/core/sql/redact';
import { applyReplacements } from '@/core/sql/replacements';
import { findSmartPunctuation } from '@/core/sql/smart-punctuation';

test.each([
  ['select ‘a’', "select 'a'"],
  ['select 1 —note ‘x’\n, “Name”', 'select 1 --note ‘x’\n, "Name"'],
  ['select ‘it’s’,\u00a0‘a — b’', "select 'it’s', 'a — b'"],
  ["select 'it’s — “fine”' -- ‘c’", "select 'it’s — “fine”' -- ‘c’"],
  ['copy t from stdin;\n‘a’\n\\.\nselect ‘b’', "copy t from stdin;\n‘a’\n\\.\nselect 'b'"],
])('smart punctuation in %j', (typed, fixed) => {
  expect(applyReplacements(typed, findSmartPunctuation(typed))).toBe(fixed);
});

test.each([
  "create role a login password 'hunter2'",
  "alter user a with encrypted PASSWORD /* c */ E'hun\\'ter2' valid until 'infinity'",
  'alter role a password $x$hunter2$x$',
  'alter role a password "hunter2"',
  'create user a password ‘hunter2’',
  "alter role a password 'hun'\n'ter2'",
  "do $$ begin create role a password 'hunter2'; end $$",
  "do 'begin create role a password ''hunter2''; end'",
  "create user mapping for a server s options (user 'u', password 'hunter2')",
  "create subscription s connection 'host=h password=hunter2' publication p",
  "create subscription s connection 'host = h password = hunter2' publication p",
  "select dblink('postgresql://u:hunter2@h/db', 'select 1')",
  'create user a password ‘hun ter2’ login',
  'create user a with password hunter2;',
  "/* c */ alter user a with password = 'hunter2'",
  "create user a identified by 'hunter2'",
  '\\c postgresql://u:hunter2@h/db',
  '\\c "host=h password=hunter2"',
])('a password is removed from %j', (sql) => {
  expect(redactPasswords(sql)).not.toMatch(/hun|ter2/);
  expect(redactPasswords(sql)).toContain('<password removed>');
});

test.each([
  "select password from users where note = 'forgot password'",
  'alter role a password null',
  "do $$ begin execute format('create role %I password %L', who, secret); end $$",
  "alter role a password <password removed> valid until 'infinity'",
  "select 'postgresql://u@h:5432/db'",
])('%j holds no password, and is left alone', (sql) => {
  expect(redactPasswords(sql)).toBe(sql);
});

test('formatting moves only white space, and leaves what it cannot read', async () => {
  const text =
    "select a,b from t where x='a  b';select 'a'\n'b';\n\\dt\ncopy t from stdin;\n1\t2\n\\.\nselect (";
  const { replacements, skipped } = await formatScript(text);
  const formatted = applyReplacements(text, replacements);
  expect(formatted).toContain("select\n  a,\n  b\nfrom\n  t\nwhere\n  x = 'a  b';");
  expect(formatted).toMatch(/'a'\n\s*'b'/);
  expect(formatted).toContain('\\dt\ncopy t from stdin;\n1\t2\n\\.\nselect (');
  expect(skipped).toBeGreaterThan(0);
});

test('formatting a long script is given up when its text changes', async () => {
  expect(await formatScript('select a, b from t;'.repeat(50_000), () => true)).toBeNull();
});

test('names are quoted only where they must be', () => {
  expect(['plain_1', 'user', 'Mixed', 'a"b', '1st'].map(quoteIfNeeded)).toEqual([
    'plain_1',
    '"user"',
    '"Mixed"',
    '"a""b"',
    '"1st"',
  ]);
});
