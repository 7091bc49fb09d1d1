import type { DictEntry, Dictionary } from '../../engine/dictionary/types';

function createEntry(headword: string, reading: string, pos: string, meanings: string[]): DictEntry {
  const senses = meanings.map((gloss, index) => ({
    id: `${headword}.${index + 1}`,
    glosses: [gloss],
    pos: [pos],
    tags: [],
  }));
  return {
    id: headword,
    headword,
    readings: [reading],
    pos: [pos],
    senses,
    kanjiGrades: [],
    isCommon: true,
    isUsuallyKana: false,
  };
}

const ENTRIES = [
  createEntry('本', 'ほん', 'noun', ['book', 'script']),
  createEntry('今日', 'きょう', 'noun', ['today']),
  createEntry('読む', 'よむ', 'godan verb', ['to read', 'to count']),
  createEntry('刺身', 'さしみ', 'noun', ['sashimi']),
  createEntry('定食', 'ていしょく', 'noun', ['set meal']),
];

function findEntries(lemma: string): DictEntry[] {
  return ENTRIES.filter(entry => entry.headword === lemma);
}

export function createDictionaryStandIn(): Dictionary {
  return {
    lookup: async lemma => findEntries(lemma),
    describeWord: async (tokens, index) => {
      const token = tokens[index];
      const [entry] = findEntries(token.lemma);
      const query = { ...token, neighbours: { before: [], after: [] } };
      return {
        token: { ...token, senseId: entry?.senses[0].id ?? null },
        match: entry ? { start: token.start, end: token.end, query, entry } : null,
        otherEntries: [],
        isName: false,
        quantity: null,
        conjugation: [],
        parts: [],
        phrases: [],
        kanji: [],
      };
    },
    summarizeBlock: async tokens => {
      const text = tokens.map(token => token.surface).join('');
      const meanings = ENTRIES.filter(entry => text.includes(entry.headword)).map(
        entry => entry.senses[0].glosses[0],
      );
      return meanings.join(' · ') || null;
    },
  };
}
