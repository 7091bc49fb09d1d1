import * as v from 'valibot';
import { getSelectedText } from '../../layout/selectedText';
import { loadAnalyzer } from '../../lexicon/loadAnalyzer';
import type { Predictor } from '../types';

const POINT_SCHEMA = v.tuple([v.number(), v.number()]);

const INPUT_SCHEMA = v.object({
  id: v.unknown(),
  width: v.number(),
  height: v.number(),
  lines: v.array(
    v.object({
      text: v.string(),
      quad: v.nullish(v.tuple([POINT_SCHEMA, POINT_SCHEMA, POINT_SCHEMA, POINT_SCHEMA]), null),
      confidence: v.nullish(v.number(), 1),
    }),
  ),
});

export function createPredictor(): Predictor {
  const { scoreText } = loadAnalyzer();
  return input => {
    const { id, ...page } = v.parse(INPUT_SCHEMA, input);
    return { id, text: getSelectedText(page, scoreText) };
  };
}
