import fc from 'fast-check';
import { splitSentences } from '../../../engine/text/sentences';

const splitText = (text: string) => splitSentences(text).map(({ start, end }) => text.slice(start, end));

test.each([
  ['periods', ['雨だ。', '傘がない。']],
  ['a run of terminators', ['本当！？', '知らなかった。']],
  ['half-width terminators', ['ﾎﾝﾄ?', 'ｳｿ｡', 'まさか!']],
  ['a quotation inside a sentence', ['彼は「行く。すぐ行く！」と言った。', '驚いた。']],
  ['consecutive quotations', ['「行くの？」', '「うん。」', '彼は笑った。']],
  ['nested quotations', ['「『走れ。』と読んだ。」と書いた。']],
  ['an unclosed quotation', ['「待って。', 'まだだ。']],
  ['an exclamation that a particle continues', ['危ない！と叫んだ。', 'とても怖かった。']],
  ['decimals', ['円周率は3.14で、金利は１．５％だ。']],
  ['a full-width period as terminator', ['実験を行った．', '結果を示す．']],
  ['a URL with a query', ['https://example.com/a?b=1を開く。']],
  ['emoji after a terminator', ['やった！🎉', '帰ろう。']],
  ['a line that ends with a comma', ['雨が降ったので、\n家にいた。']],
  [
    'hard-wrapped prose',
    ['この町では毎年秋になると大きな祭りが\n開かれて、遠くの町からも多くの人々が\n集まる。'],
  ],
])('splits text with %s', (_description, sentences) => {
  expect(splitText(sentences.join(''))).toEqual(sentences);
});

test.each(['\n', '\r\n', '\n\n'])('each list item is a sentence with line end %j', lineEnd => {
  const items = ['焼き鳥 三百円', '冷奴 四百円', '生ビール 五百円'];
  expect(splitText(items.join(lineEnd))).toEqual(items);
});

test('sentences cover every non-whitespace character once', () => {
  const text = fc.string({ unit: fc.constantFrom(...'あ本と。！?.「」（）1a \n\r、😀'), maxLength: 60 });
  const removeWhitespace = (value: string) => value.replace(/\s/g, '');
  fc.assert(
    fc.property(text, value => {
      expect(removeWhitespace(splitText(value).join(''))).toBe(removeWhitespace(value));
    }),
    { seed: 1, numRuns: 500 },
  );
});
