import type { IpadicFeatures } from 'kuromoji';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { alignReading } from '../../../engine/furigana/alignReading';
import { toHiragana } from '../../../engine/text/kana';
import type { RubySpan } from '../../../engine/token';
import { readJsonLines } from '../../jsonLines';
import { loadAnalyzer } from '../../lexicon/loadAnalyzer';
import { printTable } from '../../printTable';
import { KUROMOJI_DICTIONARY_DIRECTORY, loadKuromoji } from '../../readings/loadKuromoji';
import {
  findMisreadSpans,
  formatErrorRate,
  getGoldSpans,
  type GoldSentence,
} from '../../readings/scoreReadings';

type RubyPredictor = (text: string) => RubySpan[];

function getKuromojiRuby(text: string, tokens: IpadicFeatures[]): RubySpan[] {
  let searchOffset = 0;
  return tokens.flatMap(({ surface_form: surface, reading }) => {
    const offset = text.indexOf(surface, searchOffset);
    searchOffset = offset + surface.length;
    const ruby = reading === undefined ? [] : alignReading(surface, toHiragana(reading));
    return ruby.map(span => ({ start: offset + span.start, end: offset + span.end, reading: span.reading }));
  });
}

function formatRow(name: string, sentences: GoldSentence[], predictors: RubyPredictor[]): string[] {
  const spanCount = sentences.flatMap(sentence => sentence.ruby).length;
  const errorRates = predictors.map(predictRuby => {
    const errors = sentences.flatMap(sentence =>
      findMisreadSpans(sentence.text, getGoldSpans(sentence), predictRuby(sentence.text)),
    );
    return formatErrorRate(errors.length, spanCount);
  });
  return [name, spanCount.toLocaleString('en'), ...errorRates];
}

export async function printReport(dataDirectory: string): Promise<void> {
  const setDirectory = join(dataDirectory, 'readings', 'dev');
  const tokenizer = await loadKuromoji(KUROMOJI_DICTIONARY_DIRECTORY);
  const analyzer = loadAnalyzer();
  const predictors: RubyPredictor[] = [
    text => getKuromojiRuby(text, tokenizer.tokenize(text)),
    text => analyzer.analyze(text).flatMap(token => token.ruby),
  ];
  const rows = readdirSync(setDirectory).map(fileName =>
    formatRow(fileName.split('.')[0], readJsonLines(join(setDirectory, fileName)), predictors),
  );
  printTable('Readings: misread kanji spans', ['Set', 'Spans', 'kuromoji 0.1.2', 'Soegana'], rows);
}
