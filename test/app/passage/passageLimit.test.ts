import { countCodePoints, getLengthError, truncateToLimit } from '../../../src/passage/passageLimit';

test('5,000 surrogate pairs are within the limit', () => {
  const text = '𠮷'.repeat(5000);
  expect([getLengthError(text), truncateToLimit(text)]).toEqual([null, text]);
});

test('the error names the excess', () => {
  expect(getLengthError('あ'.repeat(6200))).toContain('Remove 1,200');
});

test('a 10 MB text is truncated to 5,000 code points', () => {
  expect(countCodePoints(truncateToLimit('あ𠮷'.repeat(1_500_000)))).toBe(5000);
});

test.each([
  ['an emoji sequence', '👨‍👩‍👧'],
  ['a decomposed dakuten', 'か\u3099'],
  ['a half-width dakuten', 'ｶﾞ'],
  ['a variation sequence', '葛\u{E0100}'],
])('truncation never splits %s', (_description, grapheme) => {
  const prefix = 'あ'.repeat(4999);
  expect(truncateToLimit(`${prefix}${grapheme}です`)).toBe(prefix);
});
