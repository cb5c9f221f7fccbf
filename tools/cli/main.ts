import { runTool } from '../setup/run';
import { backup, restore } from './backup';
import { complete } from './complete';
import { UsageError } from './connection';
import { run } from './run';
import { serve } from './serve';

/** Each gives the exit code. */
const commands: Record<string, (args: string[]) => Promise<number>> = {
  serve,
  run,
  complete,
  backup,
  restore,
};

const USAGE = `Usage: npm run -s cli -- COMMAND
  serve --data DIR --port N [--one-process]
  run URL FILE
  complete URL TEXT OFFSET
  backup URL FILE
  restore URL FILE [--keep-going]`;

runTool(async () => {
  // npm moves to the checkout, but paths are meant from where the user typed them.
  if (process.env.npm_lifecycle_event === 'cli') process.chdir(process.env.INIT_CWD ?? '.');
  const [name = '', ...args] = process.argv.slice(2);
  try {
    if (!Object.hasOwn(commands, name)) throw new UsageError();
    process.exitCode = await commands[name]!(args);
  } catch (cause) {
    if (!(cause instanceof UsageError)) throw cause;
    console.error(USAGE);
    process.exitCode = name === '--help' ? 0 : 2;
  }
});
