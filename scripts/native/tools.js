import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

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

export const read = (path) => readFileSync(path, 'utf8');
export const run = (program, ...args) =>
  execFileSync(program, args, { encoding: 'utf8', maxBuffer: 2 ** 26 });
export const reactNative = (...args) => run(process.execPath, 'node_modules/react-native/cli.js', ...args);
