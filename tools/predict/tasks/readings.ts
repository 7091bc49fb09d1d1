import * as v from 'valibot';
import { loadAnalyzer } from '../../lexicon/loadAnalyzer';
import type { Predictor } from '../types';

const INPUT_SCHEMA = v.object({ id: v.unknown(), text: v.string() });

export function createPredictor(): Predictor {
  const analyzer = loadAnalyzer();
  return input => {
    const { id, text } = v.parse(INPUT_SCHEMA, input);
    const spans = analyzer.analyze(text).flatMap(token => token.ruby);
    return { id, ruby: spans.map(span => [span.start, span.end, span.reading]) };
  };
}
