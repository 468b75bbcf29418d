import { execFile, execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';

export const NATIVE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  'react-native-gesture-handler',
  'react-native-html-to-pdf',
  'react-native-mail',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-svg',
];

export const PLATFORMS = ['ios', 'android'];

const HOST_FOLDER = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];
export const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HOST_FOLDER}/hermesc`;
export const HERMES_VM = `node_modules/hermes-engine-cli/${HOST_FOLDER}/hermes`;

const CLI = 'node_modules/react-native/cli.js';
const BUNDLES = 'build/native';

export const read = (path) => readFileSync(path, 'utf8');
export const run = (program, ...args) =>
  execFileSync(program, args, { encoding: 'utf8', maxBuffer: 2 ** 26 });
export const reactNative = (...args) => run(process.execPath, CLI, ...args);

export const bundlePath = (name) => `${BUNDLES}/${name}.js`;

/** Makes a release bundle and its source map. It is not minified, as in a phone's build for Hermes. */
export async function bundle(entry, platform, name) {
  mkdirSync(BUNDLES, { recursive: true });
  const path = bundlePath(name);
  const target = ['--entry-file', entry, '--platform', platform, '--dev', 'false', '--minify', 'false'];
  const output = ['--assets-dest', BUNDLES, '--bundle-output', path, '--sourcemap-output', `${path}.map`];
  await promisify(execFile)(process.execPath, [CLI, 'bundle', ...target, ...output]);
  return path;
}
