import { commandWords, parseCommand } from '../../sql/command-line';
import { nameOf, tokenAt } from '../../sql/lexer';
import { decodeText } from '../../text';
import type { Statement } from './script-reader';

export const textOf = ({ bytes }: Statement, maxBytes?: number): string =>
  decodeText(bytes.subarray(0, maxBytes));

export const excerptOf = (statement: Statement): string =>
  textOf(statement, 300).trim() + (statement.bytes.length > 300 ? '…' : '');

/** Its tokens outside parentheses as written, but with keywords and bare names in lower case. */
function outerWords(statement: Statement, maxBytes?: number): string[] {
  const text = textOf(statement, maxBytes);
  const words: string[] = [];
  for (let at = 0, depth = 0; at < text.length;) {
    const { kind, end } = tokenAt(text, at);
    const written = text.slice(at, end);
    depth += Number(written === '(') - Number(written === ')');
    if (depth === 0 && kind !== 'space' && kind !== 'comment' && written !== ';') {
      words.push(kind === 'word' ? nameOf(written) : written);
    }
    at = end;
  }
  return words;
}

const valueOf = (word: string) =>
  word.startsWith("'") ? word.slice(1, -1).replaceAll("''", "'") : nameOf(word);

export function commandOf(statement: Statement) {
  if (statement.kind !== 'command') return null;
  const { name, argument } = parseCommand(textOf(statement));
  return { name: name === 'c' ? 'connect' : name, words: commandWords(argument) };
}

/** The setting that a SET or \encoding changes, and its new value. */
export function settingOf(statement: Statement): [string, string] | null {
  const command = commandOf(statement);
  if (command?.name === 'encoding') return ['client_encoding', command.words[0] ?? ''];
  if (!/^(re)?set\b/.test(statement.lead)) return null;
  const words = outerWords(statement).filter((word) => !/^(session|local|to|=)$/.test(word));
  return [words[1] === 'names' ? 'client_encoding' : (words[1] ?? ''), valueOf(words[2] ?? '')];
}

/** The database that it creates or drops. */
export function databaseNamedIn(statement: Statement): string | undefined {
  const opening = /^(create|drop) database( if exists)?\b/.exec(statement.lead)?.[0];
  return opening && nameOf(outerWords(statement)[opening.split(' ').length] ?? '');
}

export const concernsDatabases = (statement: Statement): boolean =>
  databaseNamedIn(statement) !== undefined || commandOf(statement)?.name === 'connect';

const REFUSED_IN_TRANSACTION = new RegExp(
  `^(${[
    '(create|drop) (tablespace|subscription)',
    'alter system',
    'vacuum',
    'cluster$',
    'discard all',
    'reindex (database|system|schema)',
    '((create|drop) (unique )?index|reindex \\w+) concurrently',
    'prepare transaction$',
    '(commit|rollback) prepared',
  ].join('|')})\\b`,
);

export const needsOwnTransaction = (statement: Statement): boolean =>
  concernsDatabases(statement) || REFUSED_IN_TRANSACTION.test(statement.lead);

/** Whether it only says who owns an object or who may use it. */
export function concernsOwnership(statement: Statement): boolean {
  const { lead } = statement;
  if (/^(grant|revoke|alter default privileges|set (role|session authorization))\b/.test(lead))
    return true;
  if (!lead.startsWith('alter ')) return false;
  const words = outerWords(statement);
  return words.at(-3) === 'owner' && words.at(-2) === 'to' && !/\b(rename|,)/.test(words.join(' '));
}

/** For each kind of statement, the words after which it lists roles. */
const roleLists: [RegExp, RegExp][] = [
  [/^(grant|revoke|alter default privileges)\b/, /(^| )(to|from|for role|for user|granted by)$/],
  [/^create policy\b/, / to$/],
  [/^create user mapping\b/, / for$/],
  [/^create database\b/, /(^| )owner( =)?$/],
  [/^(create schema|set( session| local)? (role|authorization))\b/, / (role|authorization)$/],
  [/^alter\b/, /^owner to$/],
];
const NOT_A_ROLE =
  /^(public|none|default|current_user|current_role|session_user|group|=|to|pg_.*)$/;

export function rolesNamedIn(statement: Statement): string[] {
  const opener = roleLists.find(([lead]) => lead.test(statement.lead))?.[1];
  if (!opener) return [];
  const words = outerWords(statement);
  if (statement.lead.startsWith('alter') && words.includes('rename')) return [];
  let inList = false;
  return words
    .filter((word, index) => {
      inList =
        opener.test(`${words[index - 2]} ${words[index - 1]}`) ||
        (inList && [word, words[index - 1]].includes(','));
      return inList && word !== ',';
    })
    .map(valueOf)
    .filter((role) => !NOT_A_ROLE.test(role) && !role.includes('\ufffd'));
}

const CREATE_ROLE = /\bcreate\s+(?:role|user|group)\s+(?!mapping\s)("(?:[^"]|"")+"|[^\s;']+)/gi;

/** Scripts often make a role inside a DO block, to skip one that exists. */
export const rolesCreatedBy = (statement: Statement): string[] =>
  /^(do|create (role|user|group))\b/.test(statement.lead)
    ? [...textOf(statement).matchAll(CREATE_ROLE)].map(([, name = '']) => nameOf(name))
    : [];

const NAME_PART = '("(?:[^"]|"")*"|[^ .]+)';
const NAME = `(${NAME_PART}(?: \\. ${NAME_PART})*)`;
const relationAfter = (opening: string) => {
  const pattern = new RegExp(`^(?:${opening}) ${NAME}`);
  return (statement: Statement) => pattern.exec(outerWords(statement, 512).join(' '))?.[1];
};

export const relationCreatedBy = relationAfter(
  'create (?:unlogged )?(?:table|sequence)(?! if not )',
);
export const tableFilledBy = relationAfter('copy|insert into');

export function sequenceSetBy(statement: Statement): string | undefined {
  if (!/^select (pg_catalog )?setval$/.test(statement.lead)) return undefined;
  const name = /\(\s*('(?:[^']|'')*')/.exec(textOf(statement))?.[1];
  return name && valueOf(name);
}
