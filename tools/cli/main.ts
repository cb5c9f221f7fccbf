import { runTool } from '../setup/run';

interface Command {
  usage: string;
  /** Loaded on demand. `main` gives the exit code. */
  load(): Promise<{ main(args: string[]): Promise<number> }>;
}

const commands: Record<string, Command> = {};

runTool(async () => {
  // npm moves to the checkout, but paths are meant from where the user typed them.
  if (process.env.npm_lifecycle_event === 'cli') process.chdir(process.env.INIT_CWD ?? '.');
  const [name = '', ...args] = process.argv.slice(2);
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (!command) {
    const usages = Object.entries(commands).map(([word, { usage }]) => `  ${word} ${usage}`);
    console.error(['Usage: npm run -s cli -- COMMAND', ...usages].join('\n'));
    process.exitCode = name === '--help' ? 0 : 2;
    return;
  }
  process.exitCode = await (await command.load()).main(args);
});
