import { connectionFormSchema } from '@/core/connection';
import { parseConnectionUrl } from '@/core/wire/url';

test('a URL gives every field, with escapes undone', () => {
  expect(
    parseConnectionUrl(
      ' postgres://a%40b:p@ss%2F@[::1]:6432/my%20db?sslmode=require&channel_binding=require\n',
    ),
  ).toEqual({
    user: 'a@b',
    password: 'p@ss/',
    host: '::1',
    port: 6432,
    database: 'my db',
    sslMode: 'require',
    requireChannelBinding: true,
  });
});

test.each([
  ['postgresql://u@h:70000/d', 'port'],
  ['postgresql://u@h/d?sslmode=maybe', 'sslmode'],
  ['postgresql://u@h/d?options=-c%20x', '"options"'],
  ['postgresql://u:100%@h/d', '%25'],
  ['mysql://u@h/d', 'Expected a URL'],
])('%s is refused', (url, reason) => {
  expect(() => parseConnectionUrl(url)).toThrow(reason);
});

test.each([
  ['port', ['0', '70000', '54.3', '', '1e3']],
  ['host', ['', 'a b', 'db:5432']],
  ['name', ['', 'x'.repeat(61), 'taken']],
  ['database', [' ']],
  ['user', ['']],
])('the form refuses a bad %s', (field, values) => {
  const good = {
    name: 'n',
    host: '::1',
    port: '5432',
    database: 'd',
    user: 'u',
    password: '',
    sslMode: 'require',
    requireChannelBinding: false,
    passwordSaved: true,
  };
  const faults = (form: object) =>
    connectionFormSchema(['Taken']).safeParse(form).error?.issues[0].path;
  expect(faults(good)).toBeUndefined();
  for (const value of values) expect(faults({ ...good, [field]: value })).toEqual([field]);
});
