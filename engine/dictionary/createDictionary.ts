import { describeWord } from './describeWord';
import { lookUpWord } from './lookUpWord';
import { summarizeBlock } from './summarizeBlock';
import type { Dictionary, SqlQuery } from './types';

export function createDictionary(sql: SqlQuery): Dictionary {
  return {
    lookup: async (lemma, pos, neighbours, form = { normalizedSurface: lemma, lemmaReading: '' }) =>
      (await lookUpWord(sql, { ...form, lemma, pos, neighbours })).entries,
    describeWord: (tokens, index) => describeWord(sql, tokens, index),
    summarizeBlock: tokens => summarizeBlock(sql, tokens),
  };
}
