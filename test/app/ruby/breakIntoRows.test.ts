import fc from 'fast-check';
import { NEWS_ARTICLE } from '../../../dev/samples/sampleTexts';
import { DEFAULT_FURIGANA_SETTINGS } from '../../../engine/furigana/gradeFilter';
import { breakIntoRows } from '../../../src/components/ruby/breakIntoRows';
import { getRubyLeft } from '../../../src/components/ruby/positionSegment';
import { loadAnalyzer } from '../../../tools/lexicon/loadAnalyzer';

const CHARACTER_WIDTH = 0.9375;
const analyzer = loadAnalyzer();

function layOutText(text: string, characterCount: number, settings = DEFAULT_FURIGANA_SETTINGS) {
  return breakIntoRows(analyzer.analyze(text), characterCount * CHARACTER_WIDTH, settings);
}

const getRowTexts = rows => rows.map(row => row.map(({ segment }) => segment.text).join(''));
const getRubyTexts = rows =>
  rows
    .flat()
    .map(({ segment }) => segment.ruby)
    .filter(Boolean);

describe('line breaks', () => {
  test('fall between words', () => {
    expect(getRowTexts(layOutText('カレーは辛かったけれど', 10))).toEqual(['カレーは辛かった', 'けれど']);
  });

  test('keep closing punctuation with the preceding word', () => {
    expect(getRowTexts(layOutText('パンとミルク。', 6))).toEqual(['パンと', 'ミルク。']);
  });

  test('keep an opening bracket with the following word', () => {
    expect(getRowTexts(layOutText('パンと「ミルク」', 5))).toEqual(['パンと', '「ミルク」']);
  });

  test.each(['\n', '\r\n', '\r'])('include the hard breaks and blank lines written as %j', lineEnd => {
    const lines = ['パン', '', '　ミルク', '…うん'];
    expect(getRowTexts(layOutText(lines.join(lineEnd), 20))).toEqual(lines);
  });

  test('wrap a word that is wider than the row', () => {
    expect(getRowTexts(layOutText('コミュニケーション', 4))).toEqual(['コミュニ', 'ケーショ', 'ン']);
  });

  test.each([6, 9, 13, 16, 29])('obey kinsoku in an article at %i characters a row', characterCount => {
    const violations = getRowTexts(layOutText(NEWS_ARTICLE, characterCount)).filter(text =>
      /^[、。」）！？ー…っゃゅょ]|[「（]$/.test(text),
    );
    expect(violations).toEqual([]);
  });
});

describe('ruby', () => {
  test('overhangs neighbouring kana by one ruby character', () => {
    const [[before, kanji, after]] = layOutText('を承る', 20);
    expect(before.left + before.segment.width - getRubyLeft(kanji)).toBeCloseTo(CHARACTER_WIDTH / 2);
    expect(kanji.rubyRight - after.left).toBeCloseTo(CHARACTER_WIDTH / 2);
  });

  test('does not overhang a kanji that has no ruby', () => {
    const [[kanji, next]] = layOutText('来週山に行く', 20, { furiganaOn: true, furiganaMinGrade: 2 });
    expect([next.segment.text, next.segment.ruby, next.left]).toEqual(['山', '', kanji.rubyRight]);
  });

  test('is absent when furigana is off', () => {
    expect(getRubyTexts(layOutText('山の駅', 20, { furiganaOn: false, furiganaMinGrade: 0 }))).toEqual([]);
  });

  test('is absent from words whose kanji are all below the minimum grade', () => {
    expect(getRubyTexts(layOutText('山の駅', 20, { furiganaOn: true, furiganaMinGrade: 3 }))).toEqual([
      'えき',
    ]);
  });
});

describe('for any text and width', () => {
  const fragment = fc.constantFrom(
    '承る',
    '東京',
    '出張中',
    '志',
    'の',
    '。',
    '「',
    '」',
    'ーー',
    '😀',
    'ｶﾞ',
    'Wi-Fi',
    '\n',
    ' ',
    '国際連合安全保障理事会',
    '1,980円',
  );

  function assertLayoutProperty(check) {
    const textArbitrary = fc.string({ unit: fragment, maxLength: 25 });
    fc.assert(
      fc.property(textArbitrary, fc.integer({ min: 4, max: 30 }), (text, characterCount) => {
        check(layOutText(text, characterCount), text, characterCount * CHARACTER_WIDTH);
      }),
      { seed: 7, numRuns: 300 },
    );
  }

  test('rows contain the whole text in order', () => {
    assertLayoutProperty((rows, text) => expect(getRowTexts(rows).join('')).toBe(text.replace(/\n/g, '')));
  });

  test('base text and ruby stay inside the row', () => {
    assertLayoutProperty((rows, _text, maxWidth) => {
      for (const positioned of rows.flat().filter(({ segment }) => segment.text.trim() !== '')) {
        expect(getRubyLeft(positioned)).toBeGreaterThanOrEqual(-1e-9);
        expect(
          Math.max(positioned.left + positioned.segment.width, positioned.rubyRight),
        ).toBeLessThanOrEqual(maxWidth);
      }
    });
  });

  test('two rubies never touch', () => {
    assertLayoutProperty(rows => {
      for (const row of rows) {
        const annotated = row.filter(({ segment }) => segment.ruby !== '');
        annotated
          .slice(1)
          .forEach((next, index) =>
            expect(getRubyLeft(next) - annotated[index].rubyRight).toBeGreaterThan(0.2),
          );
      }
    });
  });
});
