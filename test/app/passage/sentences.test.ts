import { groupIntoSentences, normalizeSentence } from '../../../src/passage/sentences';
import { loadAnalyzer } from '../../../tools/lexicon/loadAnalyzer';

test('a line of invisible characters is not a sentence', () => {
  const sentences = groupIntoSentences(loadAnalyzer().analyze('本だ。\n\u200B\n\u0001\n山だ。'));
  expect(sentences.map(sentence => sentence.text)).toEqual(['本だ。', '山だ。']);
});

test.each(['①500円', '10²', '1½カップ'])('normalization keeps the numbers in %s', text => {
  expect(normalizeSentence(text)).toBe(text);
});

test.each([
  ['新しい\n本', '新しい本'],
  ['Apple\r\nWatchを買う', 'Apple Watchを買う'],
])('the wrapped sentence %j becomes %j', (text, expectedText) => {
  expect(normalizeSentence(text)).toBe(expectedText);
});
