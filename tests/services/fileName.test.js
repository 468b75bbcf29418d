import fc from 'fast-check';
import { fileNameFor } from '../../src/services/report/fileName';
import { SEEDED } from '../support/arbitraries';

test.each([
  ['Circular pipe', 'report', 'Circular-pipe-report'],
  ['Łódź straße', 'report', 'Lodz-strasse-report'],
  ['E\u0301cluse', 'report', 'Ecluse-report'],
  ['Волга', 'report', 'Volga-report'],
  ['Wǔhàn', 'report', 'Wuhan-report'],
  ['Ｐｉｐｅ ２', 'report', 'Pipe-2-report'],
  ['水', 'report', 'report'],
  ['', 'rating', 'rating'],
  ['../../Écluse n°2', 'rating', 'Ecluse-n-2-rating'],
  ['Sta. 12+50, 1.5 ft <3/4>', 'report', 'Sta-12-50-1-5-ft-3-4-report'],
])('"%s" as a %s is filed as %s', (title, kind, name) => expect(fileNameFor(title, kind)).toBe(name));

test('any title gives ASCII words that end in the kind', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' })),
      (title) => {
        expect(fileNameFor(title, 'report')).toMatch(/^([A-Za-z0-9]+-)*report$/);
      },
    ),
    SEEDED,
  );
});
