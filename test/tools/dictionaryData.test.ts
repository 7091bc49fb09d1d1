import { mergeEntries } from '../../tools/dictionary/build/mergeEntries';
import { findSense } from '../../tools/dictionary/build/senseData';
import { fitWeights } from '../../tools/dictionary/training/fitWeights';
import { parseEdictLine } from '../../tools/edrdg/edict';
import { createPredictor } from '../../tools/predict/tasks/senses';

function mergeLines(...lines) {
  return mergeEntries(lines.map(parseEdictLine));
}

describe('parseEdictLine', () => {
  test('separates codes from glosses that start with a parenthesis', () => {
    expect(parseEdictLine('甲 [こう] /(ateji) (n,vs) (1) (uk) (the) first/A/(2) (arch) shell/(P)/')).toEqual({
      headword: '甲',
      reading: 'こう',
      formTags: ['ateji'],
      isCommon: true,
      senses: [
        { pos: ['n', 'vs'], tags: ['uk'], glosses: ['(the) first', 'A'] },
        { pos: ['n', 'vs'], tags: ['arch'], glosses: ['shell'] },
      ],
    });
  });

  test('names a malformed line', () => {
    expect(() => parseEdictLine('<entry>')).toThrow('Malformed EDICT line: <entry>');
  });
});

describe('mergeEntries', () => {
  test('merges the spellings of a word, the common one first', () => {
    const [record] = mergeLines('刺し身 [さしみ] /(n) sashimi/', '刺身 [さしみ] /(n) sashimi/(P)/');
    expect(record.forms.map(form => form.spelling)).toEqual(['刺身', '刺し身']);
  });

  test('keeps synonyms apart', () => {
    expect(mergeLines('犬 [いぬ] /(n) dog/', 'ドッグ /(n) dog/')).toHaveLength(2);
  });
});

test('findSense follows a sense that a newer EDICT has moved and reworded', () => {
  const [{ senses }] = mergeLines('辛い [からい] /(adj-i) (1) salty/(adj-i) (2) hot (taste)/spicy/pungent/');
  expect(findSense(senses, 'spicy/hot')).toBe(senses[1]);
});

test('fitWeights learns the context that overturns the prior score', () => {
  const priorScores = new Map([
    ['tall', 1],
    ['expensive', 0],
  ]);
  const weights = fitWeights([
    { features: ['near:山'], priorScores, label: 'tall', importance: 10 },
    { features: ['near:値段'], priorScores, label: 'expensive', importance: 10 },
  ]);
  expect(weights.get('expensive').get('near:値段')).toBeGreaterThan(1);
});

describe('predict senses', () => {
  let predict;

  beforeAll(async () => {
    predict = await createPredictor();
  });

  test.each([
    ['a word', '本を読んだ', 2, 5, 'to read'],
    ['a word inside a set phrase', '資料に目を通す', 3, 4, 'eye'],
    ['a set phrase', '結果が気になる', 3, 7, "to weigh on one's mind"],
    ['an auxiliary inside a word', '寿司を食べたい', 5, 7, 'want to ... do something'],
    ['a counter inside a number', '朝7時に起きる', 2, 3, 'hour'],
  ])('returns the top sense of %s', async (_, text, start, end, expected) => {
    expect((await predict({ id: 1, text, start, end })).glosses[0]).toBe(expected);
  });

  test('rejects a range outside the text', async () => {
    await expect(predict({ id: 1, text: '本', start: 0, end: 2 })).rejects.toThrow('end <= text.length');
  });
});
