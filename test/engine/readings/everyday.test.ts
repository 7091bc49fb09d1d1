import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findMisreadSpans } from '../../../tools/readings/scoreReadings';
import { parseLabelledText } from '../../../tools/readings/trainingData';
import { analyzer } from '../analyzer/support';

const lines = readFileSync(join(__dirname, 'everyday.txt'), 'utf8')
  .split(/\r?\n/)
  .filter(line => line !== '' && !line.startsWith('#'));

test.each(lines)('reads %s', line => {
  const { text, gold } = parseLabelledText(JSON.parse(`"${line}"`));
  const ruby = analyzer.analyze(text).flatMap(token => token.ruby);
  expect(findMisreadSpans(text, gold, ruby)).toEqual([]);
});
