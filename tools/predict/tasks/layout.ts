import { z } from 'zod';
import { getSelectedText } from '../../layout/selectedText';
import { loadAnalyzer } from '../../lexicon/loadAnalyzer';
import type { Predictor } from '../types';

const POINT_SCHEMA = z.tuple([z.number(), z.number()]);

const INPUT_SCHEMA = z.object({
  id: z.unknown(),
  width: z.number(),
  height: z.number(),
  lines: z.array(
    z.object({
      text: z.string(),
      quad: z.tuple([POINT_SCHEMA, POINT_SCHEMA, POINT_SCHEMA, POINT_SCHEMA]).nullable().default(null),
      confidence: z.number().default(1),
    }),
  ),
});

export function createPredictor(): Predictor {
  const { scoreText } = loadAnalyzer();
  return input => {
    const { id, ...page } = INPUT_SCHEMA.parse(input);
    return { id, text: getSelectedText(page, scoreText) };
  };
}
