/** The stems that suffixes attach to. `beforeT` and `beforeD` precede て, た and で, だ. */
export type Stem =
  | 'plain'
  | 'root'
  | 'negative'
  | 'classicalNegative'
  | 'continuative'
  | 'beforeT'
  | 'beforeD'
  | 'conditional'
  | 'spokenConditional'
  | 'imperative'
  | 'volitional'
  | 'passive'
  | 'passiveOrPotential'
  | 'causative'
  | 'potential'
  | 'contracted'
  | 'adverbial'
  | 'adjectivePast'
  | 'politeNegative'
  | 'politePast'
  | 'presumptive'
  | 'nominal'
  | 'te';

interface WordClassDefinition {
  /** The part of the dictionary form that conjugation replaces. */
  ending: string;
  /** What replaces `ending` in each stem; variants are separated by `|`. */
  stems: Partial<Record<Stem, string>>;
}

/** `row` is the verb's kana row in the order a, i, u, e, o. */
function defineGodan(row: string, stems: WordClassDefinition['stems']): WordClassDefinition {
  const [a, i, u, e, o] = row;
  return {
    ending: u,
    stems: {
      plain: u,
      negative: a,
      classicalNegative: a,
      continuative: i,
      conditional: e,
      spokenConditional: `${i}ゃ`,
      imperative: e,
      volitional: o,
      passive: a,
      causative: a,
      potential: e,
      ...stems,
    },
  };
}

const ICHIDAN_STEMS = {
  plain: 'る',
  negative: '',
  classicalNegative: '',
  continuative: '',
  beforeT: '',
  conditional: 'れ',
  spokenConditional: 'りゃ',
  imperative: 'ろ|よ',
  volitional: 'よ',
  causative: 'さ',
  contracted: 'ん',
};

const ICHIDAN_VERB_STEMS = { ...ICHIDAN_STEMS, passiveOrPotential: 'ら', potential: 'れ' };

const ADJECTIVE_STEMS = {
  plain: 'い',
  root: '',
  adverbial: 'く',
  adjectivePast: 'かっ',
  conditional: 'けれ',
  spokenConditional: 'けりゃ',
  presumptive: 'かろ',
  classicalNegative: 'から',
};

export const WORD_CLASSES = {
  godanU: defineGodan('わいうえお', { beforeT: 'っ' }),
  godanTou: defineGodan('わいうえお', { beforeT: 'う' }),
  godanKu: defineGodan('かきくけこ', { beforeT: 'い' }),
  godanIku: defineGodan('かきくけこ', { beforeT: 'っ' }),
  godanGu: defineGodan('がぎぐげご', { beforeD: 'い' }),
  godanSu: defineGodan('さしすせそ', { beforeT: 'し' }),
  godanTsu: defineGodan('たちつてと', { beforeT: 'っ' }),
  godanNu: defineGodan('なにぬねの', { beforeD: 'ん' }),
  godanBu: defineGodan('ばびぶべぼ', { beforeD: 'ん' }),
  godanMu: defineGodan('まみむめも', { beforeD: 'ん' }),
  godanRu: defineGodan('らりるれろ', { beforeT: 'っ', negative: 'ら|ん', contracted: 'ん' }),
  godanHonorific: defineGodan('らりるれろ', { beforeT: 'っ', continuative: 'い|り', imperative: 'い' }),
  ichidan: { ending: 'る', stems: ICHIDAN_VERB_STEMS },
  kureru: { ending: 'る', stems: { ...ICHIDAN_VERB_STEMS, imperative: '' } },
  // After a causative, られる is passive rather than potential.
  causativeVerb: { ending: 'る', stems: { ...ICHIDAN_STEMS, passive: 'ら' } },
  kuruInKanji: { ending: 'る', stems: { ...ICHIDAN_VERB_STEMS, imperative: 'い' } },
  kuruInKana: {
    ending: 'くる',
    stems: {
      plain: 'くる',
      negative: 'こ',
      classicalNegative: 'こ',
      continuative: 'き',
      beforeT: 'き',
      conditional: 'くれ',
      imperative: 'こい',
      volitional: 'こよ',
      passiveOrPotential: 'こら',
      causative: 'こさ',
      potential: 'これ',
      contracted: 'くん',
    },
  },
  suru: {
    ending: 'する',
    stems: {
      plain: 'する|す',
      negative: 'し|さ',
      classicalNegative: 'せ',
      continuative: 'し',
      beforeT: 'し',
      conditional: 'すれ',
      spokenConditional: 'すりゃ',
      imperative: 'しろ|せよ',
      volitional: 'しよ',
      passive: 'さ|せら',
      causative: 'さ',
      potential: 'でき|出来',
      contracted: 'すん',
    },
  },
  zuru: {
    ending: 'ずる',
    stems: {
      plain: 'ずる',
      negative: 'じ',
      classicalNegative: 'ぜ',
      continuative: 'じ',
      beforeT: 'じ',
      conditional: 'ずれ',
      imperative: 'ぜよ',
      passive: 'ぜら|じら',
    },
  },
  adjective: { ending: 'い', stems: ADJECTIVE_STEMS },
  nai: { ending: 'い', stems: { ...ADJECTIVE_STEMS, beforeD: 'い' } },
  masu: {
    ending: 'す',
    stems: { plain: 'す', beforeT: 'し', politeNegative: 'せ', volitional: 'しょ', imperative: 'せ' },
  },
  masen: { ending: '', stems: { politePast: '', plain: '' } },
  copula: { ending: 'だ', stems: { adjectivePast: 'だっ', presumptive: 'だろ', nominal: '' } },
  desu: { ending: 'す', stems: { beforeT: 'し', presumptive: 'しょ' } },
  nominal: { ending: '', stems: { nominal: '' } },
  teForm: { ending: '', stems: { te: '' } },
  plainForm: { ending: '', stems: { plain: '' } },
  final: { ending: '', stems: {} },
} satisfies Record<string, WordClassDefinition>;

export type WordClass = keyof typeof WORD_CLASSES;

const CLASSES_BY_EDICT_CODE: Record<string, WordClass[]> = {
  v1: ['ichidan'],
  'v1-s': ['kureru'],
  v5u: ['godanU'],
  'v5u-s': ['godanTou'],
  v5k: ['godanKu'],
  'v5k-s': ['godanIku'],
  v5g: ['godanGu'],
  v5s: ['godanSu'],
  v5t: ['godanTsu'],
  v5n: ['godanNu'],
  v5b: ['godanBu'],
  v5m: ['godanMu'],
  v5r: ['godanRu'],
  'v5r-i': ['godanRu'],
  v5aru: ['godanHonorific'],
  vk: ['kuruInKana', 'kuruInKanji'],
  'vs-i': ['suru'],
  'vs-s': ['suru'],
  vz: ['zuru'],
  'adj-i': ['adjective'],
  'adj-ix': ['adjective'],
  'aux-adj': ['adjective'],
  cop: ['copula'],
};

/** EDICT gives these auxiliaries no conjugation class. */
const CLASSES_BY_LEMMA = new Map<string, WordClass>([
  ['です', 'desu'],
  ['ます', 'masu'],
  ['ない', 'nai'],
]);

/** Returns the conjugation classes of a word with the EDICT part-of-speech `codes`. */
export function listWordClasses(lemma: string, codes: readonly string[]): WordClass[] {
  const lemmaClass = CLASSES_BY_LEMMA.get(lemma);
  const classes = lemmaClass ? [lemmaClass] : codes.flatMap(code => CLASSES_BY_EDICT_CODE[code] ?? []);
  return classes.length > 0 ? [...new Set(classes)] : ['nominal'];
}
