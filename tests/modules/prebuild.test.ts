import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { expoEnvironment } from '../../tools/setup/app-export';
import { projectRoot } from '../../tools/setup/cache';
import { localBinary } from '../../tools/setup/run';
import { scratchFolder } from '../support/postgres';

const copy = scratchFolder();
const read = (path: string) => readFileSync(join(copy, path), 'utf8');
const expo = (program: string, ...args: string[]) =>
  execFileSync(localBinary(program), args, {
    cwd: copy,
    env: { ...process.env, ...expoEnvironment },
    encoding: 'utf8',
    stdio: 'pipe',
  });

beforeAll(() => {
  for (const name of ['package.json', 'app.json', 'assets', 'plugins', 'modules'])
    cpSync(join(projectRoot, name), join(copy, name), { recursive: true });
  symlinkSync(join(projectRoot, 'node_modules'), join(copy, 'node_modules'));
  expo('expo', 'prebuild', '--no-install');
}, 600_000);

test('Android asks only for the network, and keeps data out of backup and transfer', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(
    [
      ...manifest.matchAll(
        /<uses-permission android:name="android.permission.(\w+)"(?![^>]*"remove")/g,
      ),
    ].map(([, name]) => name),
  ).toEqual(['INTERNET']);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/keep_on_device"');
  expect(read('android/app/src/main/res/xml/keep_on_device.xml')).toMatch(
    /<device-transfer><exclude domain="root"/,
  );
});

test('Android unpacks the engine unstripped, on 64-bit processors from API 26', () => {
  const expected = [
    'expo.useLegacyPackaging=true',
    'android.minSdkVersion=26',
    'reactNativeArchitectures=arm64-v8a,x86_64',
    'android.packagingOptions.doNotStrip=**/libpg_*.so',
    'AsyncStorage_db_size_in_MB=1024',
  ];
  expect(read('android/gradle.properties').split('\n')).toEqual(expect.arrayContaining(expected));
});

test('iOS explains the local network, and shares no files', () => {
  expect(read('ios/Tuskbench/Info.plist')).toContain('PostgreSQL servers on your network');
  expect(read('ios/Tuskbench/Info.plist')).not.toContain('UIFileSharingEnabled');
});

test.each(['android', 'apple'])('both modules are linked on %s', (platform) => {
  const linked = expo('expo-modules-autolinking', 'resolve', '--platform', platform, '--json');
  for (const name of ['PgServerModule', 'PgSocketModule']) expect(linked).toContain(name);
});
