import { applyPickedReadings } from '../../../engine/furigana/applyPickedReadings';
import { getSentenceSpeechText, getWordSpeechText } from '../../../src/speech/speechText';
import { loadAnalyzer } from '../../../tools/lexicon/loadAnalyzer';

const analyzer = loadAnalyzer();

test('a single word is spoken from its kana', () => {
  expect(getWordSpeechText(analyzer.analyze('食べた')[0])).toBe('たべた');
});

test('the particle は is spoken as わ', () => {
  expect(getWordSpeechText(analyzer.analyze('私は学生だ')[1])).toBe('わ');
});

test('は inside a reading cannot be mistaken for the particle', () => {
  expect(getWordSpeechText(analyzer.analyze('母')[0])).toBe('ハハ');
});

test('in a sentence only the words with several readings become kana', () => {
  expect(getSentenceSpeechText(analyzer.analyze('学校へ行った。'))).toBe('学校へいった。');
});

test.each(['からい', 'つらい'])('a sentence follows the picked reading %s', reading => {
  const tokens = applyPickedReadings(analyzer.analyze('とても辛い'), [{ start: 3, end: 5, reading }]);
  expect(getSentenceSpeechText(tokens)).toBe(`とても${reading}`);
});

test('half-width kana and invisible characters are normalized', () => {
  expect(getSentenceSpeechText(analyzer.analyze('\uFEFFﾊﾟﾝを\u200B食べる'))).toBe('パンを食べる');
});
