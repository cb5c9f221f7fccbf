import { columnsQuery } from '../catalog/columns';
import type { ByteSource, PickedFile } from '../ports/streams';
import { commandNames, commandWords, parseCommand } from '../sql/command-line';
import { tokenize } from '../sql/lexer';
import { withoutByteOrderMark } from '../text-file';
import { clientMessage, SqlError } from '../wire/errors';
import { emptyOutcome } from '../wire/outcome-builder';
import type { PgClient, QueryOutcome } from '../wire/pg-client';
import { selectRecords, selectValue } from '../wire/select';
import { findRelation, listings, relationFootnotes } from './describe-commands';
import type { TabSession } from './tab-session';

export interface CommandContext {
  session: TabSession;
  client: PgClient;
  /** Runs SQL with the run's limits. Rows that follow the command feed a COPY unless a source is given. */
  query(sql: string, copyIn?: ByteSource): Promise<QueryOutcome>;
  /** `path` is what the command names, which means nothing on a phone. */
  pickFile(path: string): Promise<PickedFile | null>;
}

const SUPPORTED = commandNames.map((name) => `\\${name}`).join(', ');

const refuse = (message: string, code = '0A000') => new SqlError(clientMessage(code, message));
const done = (commandTag: string): QueryOutcome => ({ ...emptyOutcome(), commandTag });

async function connect(argument: string, { session }: CommandContext): Promise<QueryOutcome> {
  const [database, role, ...rest] = commandWords(argument);
  if (rest.length > 0)
    throw refuse('\\c takes a database and a role. For another server, add a connection.');
  const given = (word: string | undefined) => (word === '-' ? undefined : word);
  await session.moveTo({
    database: given(database) ?? session.target.database,
    role: given(role) ?? session.target.role,
  });
  const { target } = session;
  return done(`Connected to ${target.database}${target.role ? ` as ${target.role}` : ''}`);
}

async function describe(name: string, { client, query }: CommandContext): Promise<QueryOutcome> {
  const oid = Number(await selectValue(client, findRelation(name)));
  if (oid === 0) throw refuse(`Did not find any relation named ${name}.`, '42P01');
  const outcome = await query(columnsQuery(oid));
  const footnotes = await selectRecords<{ kind: string; line: string }>(
    client,
    relationFootnotes(oid),
  );
  return {
    ...outcome,
    notices: footnotes.map(({ kind, line }) => clientMessage('00000', line, kind)),
  };
}

async function copy(argument: string, { query, pickFile }: CommandContext): Promise<QueryOutcome> {
  let depth = 0;
  const direction = tokenize(argument).find(({ start, end }) => {
    const written = argument.slice(start, end);
    depth += Number(written === '(') - Number(written === ')');
    return depth === 0 && /^(from|to)$/i.test(written);
  });
  const [, path = '', options = ''] =
    /^\s*('(?:[^']|'')*'|\S+)([^]*)/.exec(argument.slice(direction?.end ?? Infinity)) ?? [];
  if (!direction || !path)
    throw refuse("Write \\copy table FROM 'file' WITH (FORMAT csv, HEADER).", '42601');
  const head = `COPY ${argument.slice(0, direction.end)}`;
  if (/^(stdin|stdout)$/i.test(path)) return query(`${head} ${path}${options}`);
  if (/ to$/i.test(head) || /^program$/i.test(path))
    throw refuse(
      '\\copy only reads files here. To write one, run the SELECT and share its result as CSV.',
    );

  const file = await pickFile(path.replace(/^'|'$/g, '').replaceAll("''", "'"));
  if (!file) throw refuse('No file was chosen.', '57014');
  const source = file.open();
  try {
    return await query(`${head} STDIN${options}`, withoutByteOrderMark(source));
  } finally {
    source.close();
    file.release();
  }
}

/** Does what psql does for the backslash commands that tutorials teach. */
export async function runCommand(line: string, context: CommandContext): Promise<QueryOutcome> {
  if (!line.startsWith('\\'))
    throw refuse(
      'A backslash command interrupts this statement. End the statement with a semicolon first.',
      '42601',
    );
  const { name, argument } = parseCommand(line);
  if (name === 'c' || name === 'connect') return connect(argument, context);
  if (name.toLowerCase() === 'copy') return copy(argument, context);
  if (name === 'd' && argument && !/[*?]/.test(argument)) return describe(argument, context);
  // pg_dump writes these to guard psql's own commands, none of which can do harm here.
  if (name === 'restrict' || name === 'unrestrict') return done('Skipped');
  if (Object.hasOwn(listings, name)) return context.query(listings[name]!(argument));
  throw refuse(`\\${name} is a command of psql that this app lacks. It has ${SUPPORTED}.`);
}
