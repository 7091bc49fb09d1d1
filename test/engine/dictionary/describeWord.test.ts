import fc from 'fast-check';
import { isWord } from '../../../engine/dictionary/neighbours';
import { loadDictionary } from '../../../tools/dictionary/loadDictionary';
import { loadAnalyzer } from '../../../tools/lexicon/loadAnalyzer';

const NO_NEIGHBOURS = { before: [], after: [] };
const analyzer = loadAnalyzer();
let dictionary;

beforeAll(async () => {
  dictionary = await loadDictionary();
});

/** Describes the word after the `^` in `markedText`. */
function describeMarkedWord(markedText) {
  const tokens = analyzer.analyze(markedText.replace('^', ''));
  return dictionary.describeWord(
    tokens,
    tokens.findIndex(token => token.end > markedText.indexOf('^')),
  );
}

async function findTopGloss(markedText) {
  return (await describeMarkedWord(markedText)).match.entry.senses[0].glosses[0];
}

describe('entry choice', () => {
  test('returns a complete entry with plain-English labels', async () => {
    const [entry] = await dictionary.lookup('読む', 'verb', NO_NEIGHBOURS);
    expect(entry).toMatchObject({
      headword: '読む',
      readings: ['よむ'],
      pos: ['godan verb', 'transitive'],
      kanjiGrades: [2],
      isCommon: true,
    });
  });

  test.each([
    ['からい', 'spicy'],
    ['つらい', 'painful'],
  ])('follows the reading %s of 辛い', async (lemmaReading, expected) => {
    const [entry] = await dictionary.lookup('辛い', 'iAdjective', NO_NEIGHBOURS, {
      normalizedSurface: '辛い',
      lemmaReading,
    });
    expect(entry.senses[0].glosses[0]).toBe(expected);
  });

  test.each([
    ['庭に猫が^います', 'to be (of animate'],
    ['予約が^いります', 'to be needed'],
    ['空港に^ついた', 'to arrive'],
    ['ピアノを^ひく', 'to play'],
    ['そんな^ことはない', 'thing'],
    ['困った^ときに読む', 'time'],
    ['来る^はずだ', 'should'],
    ['私^は学生です', 'topic marker'],
    ['本^や雑誌を買う', 'such things as'],
    ['ここで泳いでは^ならない', 'must not'],
  ])('separates kana homophones in %s', async (text, expected) => {
    expect(await findTopGloss(text)).toContain(expected);
  });

  test('keeps the kana spelling of a word that is usually written so', async () => {
    expect((await describeMarkedWord('宿題を^した')).match.entry.headword).toBe('する');
  });

  test.each([
    ['漢字が^書けない', ['書く', 'potential', 'negative']],
    ['一人で^暮らせる', ['暮らす', 'potential']],
    ['四人まで^泊まれます', ['泊まる', 'potential', 'polite']],
    ['買い物に^行かされた', ['行く', 'causative', 'passive', 'past']],
  ])('traces %s to its plain verb', async (text, expected) => {
    const { match, conjugation } = await describeMarkedWord(text);
    expect([match.entry.headword, ...conjugation.map(step => step.label)]).toEqual(expected);
  });

  test('finds the noun of a suru verb', async () => {
    expect(await findTopGloss('毎日^勉強しています')).toBe('study');
  });

  test.each(['^ﾋﾞｰﾙを飲む', '^ビールを飲む'.normalize('NFD')])('normalizes %s', async text => {
    expect(await findTopGloss(text)).toBe('beer');
  });
});

describe('sense ranking', () => {
  test.each([
    ['母に電話を^かけた', 'to make (a call)'],
    ['サングラスを^かけている', 'to put on (glasses'],
    ['皆に迷惑を^かけました', 'to cause'],
    ['エアコンを^切る', 'to turn off'],
    ['この店は値段が^高い', 'expensive'],
    ['^高い山に登る', 'high'],
    ['寒い^から帰ろう', 'because'],
    ['大阪^から来ました', 'from'],
    ['パン^と牛乳を買う', 'and'],
    ['駅の^前で待つ', 'in front'],
    ['大きく^口を開ける', 'mouth'],
    ['雨だ^と思う', 'used for quoting'],
  ])('fits the sentence %s', async (text, expected) => {
    expect(await findTopGloss(text)).toContain(expected);
  });

  test('matches a neighbour with the notes of a gloss', async () => {
    expect(await findTopGloss('記録を^破る')).toBe('to break (a record)');
  });

  test('fills in the senseId of the token', async () => {
    const { token, match } = await describeMarkedWord('本を^読む');
    expect(token.senseId).toBe(match.entry.senses[0].id);
  });

  test('marks no sense of a surname that is also a noun', async () => {
    expect(await describeMarkedWord('^森さんが来た')).toMatchObject({
      isName: true,
      token: { senseId: null },
    });
  });
});

describe('set phrases', () => {
  test.each([
    ['結果が^気になります', '気になる'],
    ['結果が気に^なった', '気になる'],
    ['雨なら^仕方がなかった', '仕方がない'],
    ['車に^気をつけます', '気をつける'],
    ['もう帰らなければ^ならない', 'なければならない'],
  ])('finds the phrase in %s', async (text, expected) => {
    expect((await describeMarkedWord(text)).phrases[0].entry.headword).toBe(expected);
  });

  test.each(['子供の^ときに習った', '静か^な部屋', '宿題を^して寝る'])('finds none in %s', async text => {
    expect((await describeMarkedWord(text)).phrases).toEqual([]);
  });
});

describe('words without an entry', () => {
  test.each([
    ['^八百円です', 800, 'yen'],
    ['本を^37冊買う', 37, 'counter for books'],
    ['^1,200名が来た', 1200, 'counter for people'],
  ])('splits the number and the counter in %s', async (text, expectedQuantity, expectedGloss) => {
    const { quantity, parts } = await describeMarkedWord(text);
    expect([quantity, parts[0].entry.senses[0].glosses[0]]).toEqual([
      expectedQuantity,
      expect.stringContaining(expectedGloss),
    ]);
  });

  test('splits a compound into its parts', async () => {
    const [token] = analyzer.analyze('刺身');
    const compound = {
      ...token,
      lemma: '刺身定食',
      normalizedSurface: '刺身定食',
      lemmaReading: 'さしみていしょく',
    };
    const { parts } = await dictionary.describeWord([compound], 0);
    expect(parts.map(part => part.entry.headword)).toEqual(['刺身', '定食']);
  });

  test('does not take a Latin word for a name', async () => {
    expect((await describeMarkedWord('^scriptを書く')).isName).toBe(false);
  });

  test('returns no meaning for an invented word', async () => {
    expect(await describeMarkedWord('^ヌポゾギャ')).toMatchObject({ match: null, quantity: null, parts: [] });
  });
});

test('describes each kanji in text order', async () => {
  expect((await describeMarkedWord('^日曜日')).kanji).toMatchObject([
    { literal: '日', grade: 1, jlptLevel: 5, readings: expect.arrayContaining(['ニチ', 'ひ']) },
    { literal: '曜', grade: 2, jlptLevel: 4, meanings: ['weekday'] },
  ]);
});

test('every match of any word has a sense to show', async () => {
  const pieces = [
    '気',
    'に',
    'なる',
    'ない',
    'て',
    'お',
    '三',
    '1,',
    '円',
    'ー',
    'ｶﾞ',
    'ソース',
    '𠮷',
    '😀',
    "'",
    '%',
    'constructor',
    '\n',
  ];
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...pieces), { maxLength: 8 }), async textPieces => {
      const tokens = analyzer.analyze(textPieces.join(''));
      for (const { index } of tokens.filter(isWord)) {
        const { match, parts, phrases } = await dictionary.describeWord(tokens, index);
        for (const { entry } of [match, ...parts, ...phrases].filter(Boolean)) {
          expect(entry.senses[0].glosses[0]).toBeTruthy();
        }
      }
    }),
    { seed: 1, numRuns: 150 },
  );
});
