import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const MIN_IOS = '16.4';

/** Where the one-process engine is to run. */
export interface Target {
  name: string;
  format: 'elf' | 'mach-o';
  /** The path of one of LLVM 19's programs. Older ones crash on the section pragma for Mach-O. */
  llvm(tool: string): string;
  flags: string[];
  configure: string[];
}

export const linuxTarget: Target = {
  name: 'one-process',
  format: 'elf',
  llvm: (tool) => `${tool}-19`,
  flags: ['-fPIC'],
  configure: [],
};

/** Needs a Mac with Xcode, and Homebrew's llvm@19: Xcode has no objcopy. */
export function appleTarget(sdk: 'iphoneos' | 'iphonesimulator'): Target {
  const ask = (command: string, ...args: string[]) =>
    execFileSync(command, args, { encoding: 'utf8' }).trim();
  const [root, llvm] = [
    ask('xcrun', '--sdk', sdk, '--show-sdk-path'),
    ask('brew', '--prefix', 'llvm@19'),
  ];
  return {
    name: sdk,
    format: 'mach-o',
    llvm: (tool) => join(llvm, 'bin', tool),
    flags: [
      `--target=arm64-apple-ios${MIN_IOS}${sdk === 'iphonesimulator' ? '-simulator' : ''}`,
      '-isysroot',
      root,
      '-D_FORTIFY_SOURCE=0',
      '-fno-stack-protector',
    ],
    configure: [
      '--build=x86_64-builder-darwin',
      '--host=aarch64-apple-darwin',
      `PG_SYSROOT=${root}`,
    ],
  };
}
