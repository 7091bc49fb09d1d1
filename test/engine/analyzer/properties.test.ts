import fc from 'fast-check';
import { analyzer } from './support';

const FRAGMENTS = [
  ...[
    '食べ',
    '図書',
    '館',
    'た',
    'を',
    '。',
    '一',
    '人',
    '々',
    'ヶ',
    'ー',
    'ぇ',
    '學',
    '𠮷',
    '⽇',
    'ｶ',
    'ﾞ',
    '１',
    '2',
    ',',
    'a',
  ],
  ...['😀', '👨‍👩‍👧', '\ud83d', '\udc00', '\ud842', '\ufe0f', '\udb40\udd00', '\u3099', '\u200b', '\ufeff'],
  ...['\0', '\x1b', '\t', ' ', '　', '\r', '\n'],
];
const textArbitrary = fc.string({
  unit: fc.oneof(
    { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 6 },
    fc.nat(0xffff).map(code => String.fromCharCode(code)),
  ),
  maxLength: 30,
  size: 'max',
});

function assertForAllTexts(check: (text: string) => void) {
  fc.assert(fc.property(textArbitrary, check), { seed: 1, numRuns: 2000 });
}

function expectTokensToTile(text: string) {
  const tokens = analyzer.analyze(text);
  expect(tokens.map(token => token.surface).join('')).toBe(text);
  const misplacedTokens = tokens.filter(
    (token, index) =>
      token.index !== index ||
      token.start !== (tokens[index - 1]?.end ?? 0) ||
      token.end - token.start !== Math.max(1, token.surface.length),
  );
  expect(misplacedTokens).toEqual([]);
}

test('tokens join back to the input with right offsets', () => {
  assertForAllTexts(expectTokensToTile);
});

test('no token ends inside a surrogate pair', () => {
  assertForAllTexts(text => {
    expect(analyzer.analyze(text).filter(token => text.codePointAt(token.end - 1)! > 0xffff)).toEqual([]);
  });
});

test('ruby spans lie in order inside their token', () => {
  assertForAllTexts(text => {
    for (const { start, end, ruby } of analyzer.analyze(text)) {
      const offsets = [start, ...ruby.flatMap(span => [span.start, span.end]), end];
      expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
    }
  });
});

test('ruby is hiragana', () => {
  assertForAllTexts(text => {
    const spans = analyzer.analyze(text).flatMap(token => token.ruby);
    expect(spans.filter(span => !/^[ぁ-ゖー]+$/.test(span.reading))).toEqual([]);
  });
});

test.each(['あ', 'ア', '1', '一', 'a😀', '𠮷', ' ', '日\n'])('a long run of %j joins back', unit => {
  expectTokensToTile(unit.repeat(5000));
});
