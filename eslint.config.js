import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const MAY_IMPORT = {
  screens: ['components', 'styles', 'store', 'services', 'hydraulics'],
  components: ['styles', 'hydraulics'],
  store: ['hydraulics', 'services'],
  services: ['hydraulics', 'styles'],
  styles: [],
  hydraulics: [],
};

function importRules([folder, allowed]) {
  const barred = Object.keys(MAY_IMPORT).filter((other) => other !== folder && !allowed.includes(other));
  const message = `src/${folder} may import ${allowed.join(', ') || 'nothing outside itself'}.`;
  const patterns = [
    barred.length > 0 && `\\.\\./(${barred.join('|')})(/|$)`,
    allowed.length === 0 && '^[^.]',
    folder === 'components' && 'redux|@react-navigation',
  ];
  return {
    files: [`src/${folder}/**/*.js`],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: patterns.filter(Boolean).map((regex) => ({ regex, message })) },
      ],
    },
  };
}

const PHONE_GLOBALS = [
  'setTimeout',
  'clearTimeout',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'TextEncoder',
];

const COLOUR = '/#[0-9a-fA-F]{3,8}\\b|\\b(rgb|hsl)a?\\(/';
const STRUCTURE_TYPE = '/^(\\w+(Pipe|Channel)|gutter(Uniform|Composite)|(weir|orifice)[A-Z]\\w+)$/';
const noColours = [`Literal[value=${COLOUR}]`, `TemplateElement[value.raw=${COLOUR}]`].map((selector) => ({
  selector,
  message: 'Colours belong in src/styles.',
}));
const noStructures = {
  selector: `Literal[value=${STRUCTURE_TYPE}]`,
  message: 'Only src/hydraulics names a structure.',
};

export default [
  { ignores: ['dist', 'build', 'android', 'ios'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    settings: { react: { version: 'detect' } },
    rules: { eqeqeq: 'error', 'prefer-const': 'error', 'react/prop-types': 'off' },
  },
  { files: ['src/**/*.js'], ...reactHooks.configs.flat.recommended },
  {
    // Only a .web.js file may use the browser's globals.
    files: ['src/**/*.js'],
    languageOptions: {
      globals: Object.fromEntries(PHONE_GLOBALS.map((name) => [name, 'readonly'])),
    },
    // On a phone, a stray '' or 0 outside <Text> is a crash.
    rules: { 'react/jsx-no-leaked-render': 'error' },
  },
  { files: ['**/*.web.js'], languageOptions: { globals: globals.browser } },
  { files: ['*.config.*', '{bin,bench,scripts,tests}/**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['tests/**/*.js'],
    languageOptions: { globals: { ...globals.jest, device: 'readonly', resetDevice: 'readonly' } },
  },
  {
    files: [
      'tests/browser/**/*.js',
      'tests/phone/frames.test.js',
      'tests/support/{browser,*Test}.js',
      'bench/**/*.js',
    ],
    languageOptions: { globals: globals.browser },
  },
  ...Object.entries(MAY_IMPORT).map(importRules),
  {
    files: ['src/{screens,components,store,services}/**/*.js'],
    rules: { 'no-restricted-syntax': ['error', ...noColours, noStructures] },
  },
  { files: ['src/hydraulics/**/*.js'], rules: { 'no-restricted-syntax': ['error', ...noColours] } },
];
