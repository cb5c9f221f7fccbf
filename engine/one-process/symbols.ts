import { execFileSync } from 'node:child_process';

import type { Target } from './target';

const darwinStreams: Record<string, string> = {
  __stdinp: 'stdin',
  __stdoutp: 'stdout',
  __stderrp: 'stderr',
};

/** The name that C code uses for a symbol. Darwin adds an underscore, and to some a `$VARIANT`. */
export function cName(symbol: string, format: Target['format']): string {
  if (format === 'elf') return symbol;
  const name = symbol.replace(/^_|\$.*/g, '');
  return Object.hasOwn(darwinStreams, name) ? darwinStreams[name]! : name;
}

export function symbolsOf(
  target: Target,
  files: string[],
  which: 'defined' | 'undefined',
): string[] {
  const listing = execFileSync(
    target.llvm('llvm-nm'),
    ['-gj', '--quiet', `--${which}-only`, ...files],
    { encoding: 'utf8', maxBuffer: 1 << 28 },
  );
  return [...new Set(listing.split('\n').filter((line) => line !== '' && !line.endsWith(':')))];
}

/** The input of objcopy's --redefine-syms. `rename` takes a C name, and gives a new one or nothing. */
export function renamingFor(
  target: Target,
  files: string[],
  rename: (name: string) => string | undefined,
): string {
  const symbols = new Set([
    ...symbolsOf(target, files, 'defined'),
    ...symbolsOf(target, files, 'undefined'),
  ]);
  const underscore = target.format === 'elf' ? '' : '_';
  return [...symbols]
    .flatMap((symbol) => {
      const renamed = rename(cName(symbol, target.format));
      return renamed ? `${symbol} ${underscore}${renamed}\n` : [];
    })
    .join('');
}
