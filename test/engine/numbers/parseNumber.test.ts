import fc from 'fast-check';
import { parseNumber } from '../../../engine/readings/numbers/parseNumber';
import { spellNumeral } from '../../../engine/readings/numbers/spellNumeral';

test.each([
  ['三百', 300],
  ['十', 10],
  ['千九百八十二', 1982],
  ['八〇〇', 800],
  ['八○○', 800],
  ['一、二〇〇', 1200],
  ['1,200', 1200],
  ['１，２００', 1200],
  ['1万2千', 12_000],
  ['2千500', 2500],
  ['一億二千万', 120_000_000],
  ['1.1万', 11_000],
  ['3.14', 3.14],
  ['零', 0],
  ['0', 0],
])('parses %s as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', '万', '万一', '数十', '何百', '二三十', '十二三', '十百', '1,20', '3円', '9'.repeat(20)])(
  'returns null for "%s"',
  text => {
    expect(parseNumber(text)).toBeNull();
  },
);

test('parses the kanji spelling of any integer back to its value', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), value => {
      expect(parseNumber(spellNumeral(String(value), true))).toBe(value);
    }),
    { seed: 1 },
  );
});
