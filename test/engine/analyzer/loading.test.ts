import { readFileSync } from 'node:fs';
import { createAnalyzer } from '../../../engine/analyzer/createAnalyzer';
import { createLazyAnalyzer } from '../../../engine/analyzer/createLazyAnalyzer';
import { LEXICON_PATH } from '../../../tools/paths';

const lexiconBuffer = readFileSync(LEXICON_PATH).buffer as ArrayBuffer;

test('the lexicon is under 30 MB', () => {
  expect(lexiconBuffer.byteLength).toBeLessThan(30_000_000);
});

test.each(['', '<!doctype html><title>Not found</title>'])('rejects the foreign file %j', contents => {
  expect(() => createAnalyzer(new TextEncoder().encode(contents).buffer)).toThrow('signature');
});

test.each([8, 1_000_000, -4])('rejects a lexicon cut at byte %i', end => {
  expect(() => createAnalyzer(lexiconBuffer.slice(0, end))).toThrow('truncated');
});

test('the lazy analyzer does not load before its first use', () => {
  const loadLexicon = jest.fn();
  createLazyAnalyzer(loadLexicon, 'v1');
  expect(loadLexicon).not.toHaveBeenCalled();
});

test('concurrent calls share one load', async () => {
  const loadLexicon = jest.fn().mockResolvedValue(lexiconBuffer);
  const analyzer = createLazyAnalyzer(loadLexicon, 'v1');
  await Promise.all([analyzer.analyze('山'), analyzer.loadTextScorer()]);
  expect(loadLexicon).toHaveBeenCalledTimes(1);
});

test('a failed load is retried by the next call', async () => {
  const loadLexicon = jest
    .fn()
    .mockRejectedValueOnce(new Error('I/O error'))
    .mockResolvedValue(lexiconBuffer);
  const analyzer = createLazyAnalyzer(loadLexicon, 'v1');
  await expect(analyzer.analyze('山')).rejects.toThrow('I/O error');
  await expect(analyzer.analyze('山')).resolves.toMatchObject([{ reading: 'やま' }]);
});
