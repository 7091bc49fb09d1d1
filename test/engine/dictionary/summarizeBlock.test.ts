import { loadDictionary } from '../../../tools/dictionary/loadDictionary';
import { loadAnalyzer } from '../../../tools/lexicon/loadAnalyzer';

const analyzer = loadAnalyzer();
let dictionary;

beforeAll(async () => {
  dictionary = await loadDictionary();
});

function summarizeText(text) {
  return dictionary.summarizeBlock(analyzer.analyze(text));
}

test.each([
  ['刺身定食 千円', 'sashimi · set meal · ¥1,000'],
  ['焼き鳥　三百円', 'yakitori · ¥300'],
  ['冷奴 ￥４００', 'cold tofu · ¥400'],
  ['天ぷら 八〇〇', 'tempura · 800'],
  ['営業時間 11:00〜22:00', 'business hours'],
  ['生ビール 980 円', 'draft beer · ¥980'],
  ['非常口', 'emergency exit'],
])('summarizes %s', async (text, expected) => {
  expect(await summarizeText(text)).toBe(expected);
});

test('prefers the food sense beside a price', async () => {
  expect(await summarizeText('いくら 300円')).toBe('salted salmon roe · ¥300');
});

test.each(['', 'MENU 500', 'ヌポゾギャ', 'ここはどこだ', '待って', '雨。', '刺身定食'.repeat(10)])(
  'has no summary for "%s"',
  async text => {
    expect(await summarizeText(text)).toBeNull();
  },
);
