import type { PickedFile } from '../../ports/streams';
import { createTimeSlice } from '../../time';
import { CLOSING_LINE, parseHeader, type BackupHeader } from '../file-format';
import { stopIfCancelled, type JobControl } from '../long-job';
import { ScriptError, ScriptReader } from './script-reader';
import {
  commandOf,
  concernsDatabases,
  concernsOwnership,
  databaseNamedIn,
  excerptOf,
  needsOwnTransaction,
  rolesCreatedBy,
  rolesNamedIn,
  settingOf,
} from './statements';

const MAX_LISTED_STATEMENTS = 5;
const MAX_BUSY_MS = 50;

/** What a file would do, learnt by reading it through before anything is changed. */
export interface Survey {
  file: PickedFile;
  /** Null for a file that this app did not write. */
  header: BackupHeader | null;
  omissions: string[];
  warnings: string[];
  /** Roles that it names and does not create: all of them, and those outside owners and grants. */
  roles: string[];
  essentialRoles: string[];
  /** The first statements that cannot run inside a transaction. */
  standalone: { line: number; text: string }[];
  concernsDatabases: boolean;
  /** Those that it creates or drops. */
  databases: string[];
}

function judgeOrigin({ prologue = '', epilogue }: ScriptReader, isLeftRestricted: boolean) {
  const ours = parseHeader(prologue);
  if (ours && !epilogue.includes(CLOSING_LINE)) {
    throw new ScriptError(
      'The file is cut short: it does not end with its closing line. Use a whole copy of it.',
    );
  }
  const isPgDump = /^-- PostgreSQL database (cluster )?dump$/m.test(prologue);
  if (isPgDump && isLeftRestricted) {
    throw new ScriptError(
      'The file is cut short: pg_dump ends it with \\unrestrict. Use a whole copy of it.',
    );
  }
  const warnings: string[] = [];
  if (!ours?.header) {
    warnings.push(
      `${isPgDump ? 'This file comes from pg_dump and' : 'This file'} has no valid Tuskbench header. Its SQL runs with all of your rights, so restore it only if you trust it.`,
    );
  }
  return { header: null, roles: [], omissions: [], ...ours, warnings, isPgDump };
}

/** Rejects a file that is not SQL text, is empty or is cut short. */
export async function surveyFile(file: PickedFile, control: JobControl = {}): Promise<Survey> {
  const reader = new ScriptReader(file);
  const [named, essential, created] = [new Set<string>(), new Set<string>(), new Set<string>()];
  const standalone: Survey['standalone'] = [];
  const databases: string[] = [];
  let [isEmpty, isRestricted, sawRestrict, usesDatabases] = [true, false, false, false];

  // A phone reads files without waiting, so the screen gets its turn only when it is given one.
  const slice = createTimeSlice(MAX_BUSY_MS);
  const breathe = async () => {
    const bytes = reader.bytesRead;
    control.onProgress?.({ fraction: bytes / file.size, bytes, activity: 'Checking the file' });
    await slice.pause();
    stopIfCancelled(control);
  };

  try {
    for (let statement; (statement = await reader.next()); isEmpty = false) {
      do if (slice.isOver()) await breathe();
      while (await statement.rows?.read());
      if (statement.split) continue;

      const setting = settingOf(statement);
      if (setting) reader.follow(...setting);
      const command = commandOf(statement)?.name;
      if (command === 'restrict') isRestricted = sawRestrict = true;
      if (command === 'unrestrict') isRestricted = false;
      usesDatabases ||= concernsDatabases(statement);
      const database = databaseNamedIn(statement);
      if (database) databases.push(database);
      if (needsOwnTransaction(statement) && standalone.length < MAX_LISTED_STATEMENTS) {
        standalone.push({ line: statement.line, text: excerptOf(statement) });
      }
      for (const role of rolesCreatedBy(statement)) created.add(role);
      for (const role of rolesNamedIn(statement)) {
        named.add(role);
        if (!concernsOwnership(statement)) essential.add(role);
      }
    }
  } finally {
    reader.close();
  }

  const { isPgDump, ...origin } = judgeOrigin(reader, isRestricted);
  if (isEmpty) throw new ScriptError('This file holds no SQL statements.');
  if (isPgDump && !sawRestrict && !reader.epilogue.includes('dump complete')) {
    origin.warnings.push(
      'It lacks the line with which pg_dump ends a file, so it was edited or cut short.',
    );
  }
  const notCreated = (roles: Set<string>) => [...roles].filter((role) => !created.has(role));
  return {
    file,
    ...origin,
    roles: notCreated(new Set([...origin.roles, ...named])),
    essentialRoles: notCreated(essential),
    standalone,
    concernsDatabases: usesDatabases,
    databases,
  };
}
