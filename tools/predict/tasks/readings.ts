import { z } from 'zod';
import { loadAnalyzer } from '../../lexicon/loadAnalyzer';
import type { Predictor } from '../types';

const INPUT_SCHEMA = z.object({ id: z.unknown(), text: z.string() });

export function createPredictor(): Predictor {
  const analyzer = loadAnalyzer();
  return input => {
    const { id, text } = INPUT_SCHEMA.parse(input);
    const spans = analyzer.analyze(text).flatMap(token => token.ruby);
    return { id, ruby: spans.map(span => [span.start, span.end, span.reading]) };
  };
}
