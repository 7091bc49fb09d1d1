import * as v from 'valibot';
import { findQueryForRange } from '../../dictionary/findQueryForRange';
import { loadDictionary } from '../../dictionary/loadDictionary';
import { loadAnalyzer } from '../../lexicon/loadAnalyzer';

const offsetSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const inputSchema = v.pipe(
  v.object({
    id: v.union([v.string(), v.number()]),
    text: v.string(),
    start: offsetSchema,
    end: offsetSchema,
  }),
  v.check(({ text, start, end }) => start < end && end <= text.length, 'Expected start < end <= text.length'),
);

export async function createPredictor(): Promise<
  (input: unknown) => Promise<{ id: string | number; glosses: string[] }>
> {
  const analyzer = loadAnalyzer();
  const dictionary = await loadDictionary();
  return async input => {
    const { id, text, ...range } = v.parse(inputSchema, input);
    const query = await findQueryForRange(analyzer, dictionary, text, range);
    const [entry] = query ? await dictionary.lookup(query.lemma, query.pos, query.neighbours, query) : [];
    return { id, glosses: entry?.senses[0].glosses ?? [] };
  };
}
