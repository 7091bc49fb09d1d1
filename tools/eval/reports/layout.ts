import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { TextScorer } from '../../../engine/analyzer/types';
import type { TextDirection } from '../../../engine/layout/types';
import { readJsonLines } from '../../jsonLines';
import { scanLines } from '../../layout/pages/camera';
import { generatePages, PAGE_KINDS } from '../../layout/pages/generatePages';
import { createPrinter } from '../../layout/pages/typesetting';
import { scoreLayout, type LayoutCase } from '../../layout/scoreLayout';
import { getSelectedText } from '../../layout/selectedText';
import { loadAnalyzer } from '../../lexicon/loadAnalyzer';
import { formatPercentage, printTable } from '../../printTable';

const FIRST_SEED = 1000;
const PAGES_PER_KIND = 100;
const DIRECTIONS: TextDirection[] = ['horizontal', 'vertical'];
/** Each pair is a printed character and a misreading of it. */
const MISREADINGS = [
  'ー一',
  'ー|',
  'カ力',
  'ロ口',
  'エ工',
  'タ夕',
  'ニ二',
  '一ー',
  '力カ',
  '口ロ',
  '工エ',
  '夕タ',
  '二ニ',
];

function printLayoutScores(title: string, cases: LayoutCase[], scoreText: TextScorer): void {
  const formatRow = (name: string, rowCases: LayoutCase[]): string[] => {
    const { characterErrorRate, exactPageRate } = scoreLayout(rowCases, scoreText);
    return [
      name,
      String(rowCases.length),
      formatPercentage(characterErrorRate, 2),
      formatPercentage(exactPageRate, 0),
    ];
  };
  const kinds = [...new Set(cases.map(({ kind }) => kind))].sort();
  const rows = kinds.map(kind =>
    formatRow(
      kind,
      cases.filter(layoutCase => layoutCase.kind === kind),
    ),
  );
  printTable(title, ['Kind', 'Pages', 'Character error', 'Exact pages'], [...rows, formatRow('all', cases)]);
}

/** Passes `text` through the whole layout as one line. Spacing and Unicode composition may change. */
function readsAs(text: string, expected: string, direction: TextDirection, scoreText: TextScorer): boolean {
  const actual = getSelectedText(scanLines([createPrinter(direction)(text, 0, 0)]), scoreText);
  return actual.replace(/\s/g, '') === expected.normalize('NFC').replace(/\s/g, '');
}

function printCorrectionScores(sentences: string[], scoreText: TextScorer): void {
  const alteredSentences = sentences.filter(text =>
    DIRECTIONS.some(direction => !readsAs(text, text, direction, scoreText)),
  );
  const repairResults = MISREADINGS.flatMap(([printed, misread]) =>
    sentences
      .filter(text => text.includes(printed))
      .map(text => readsAs(text.replace(printed, misread), text, 'vertical', scoreText)),
  );
  const formatRow = (name: string, count: number, total: number): string[] => [
    name,
    String(count),
    String(total),
    formatPercentage(count / total, 2),
  ];
  printTable(
    'Layout: look-alike correction',
    ['Sentences', 'Count', 'Out of', 'Share'],
    [
      formatRow('correct, but altered', alteredSentences.length, sentences.length),
      formatRow(
        'one look-alike put in, and repaired',
        repairResults.filter(Boolean).length,
        repairResults.length,
      ),
    ],
  );
}

export function printReport(dataDirectory: string): void {
  const { scoreText } = loadAnalyzer();
  for (const setName of ['synthetic', 'real']) {
    printLayoutScores(
      `Layout: ${setName} pages`,
      readJsonLines(join(dataDirectory, 'photo', `${setName}.jsonl`)),
      scoreText,
    );
  }
  printLayoutScores(
    'Layout: generated pages',
    PAGE_KINDS.flatMap(kind => generatePages(kind, FIRST_SEED, PAGES_PER_KIND)),
    scoreText,
  );

  const sentenceDirectory = join(dataDirectory, 'readings', 'dev');
  const sentences = readdirSync(sentenceDirectory).flatMap(fileName =>
    readJsonLines<{ text: string }>(join(sentenceDirectory, fileName)).map(({ text }) => text),
  );
  printCorrectionScores(sentences, scoreText);
}
