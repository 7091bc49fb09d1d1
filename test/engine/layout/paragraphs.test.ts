import { createPrinter, printColumn, printRow } from '../../../tools/layout/pages/typesetting';
import { buildBlocks, PARAGRAPH, PARAGRAPH_LINES, printStack, readSelected } from './support';

describe.each(['horizontal', 'vertical'] as const)('%s prose', direction => {
  const printLine = createPrinter(direction);
  const twoColumns = [
    ...printStack(direction, [
      '　坂の上の図書館からは灯台',
      'がよく見えた。風が止むと、',
      '誰かがラジオのスイッチを入',
    ]),
    ...printStack(direction, ['れた。', ...PARAGRAPH_LINES], { inlineStart: 14 }),
  ];

  test('joins wrapped lines', () => {
    expect(readSelected(printStack(direction, PARAGRAPH_LINES))).toEqual([PARAGRAPH]);
  });

  test('reports the direction', () => {
    expect(buildBlocks(printStack(direction, PARAGRAPH_LINES))[0].direction).toBe(direction);
  });

  test('starts a paragraph at an indent after a full line', () => {
    const lines = printStack(direction, ['夕方には風がやっと止んだ。', ...PARAGRAPH_LINES]);
    expect(readSelected(lines)).toEqual(['夕方には風がやっと止んだ。', PARAGRAPH]);
  });

  test('continues a paragraph when a sentence ends at the margin', () => {
    const texts = ['　夕方には風がもう止んだ。', '誰かがラジオのスイッチを入', 'れた。'];
    expect(readSelected(printStack(direction, texts))).toHaveLength(1);
  });

  test('joins a two-line paragraph whose first line ends a sentence', () => {
    const texts = ['島へ渡る船は一日に三本しかない。', '風が止んだ。'];
    expect(readSelected(printStack(direction, texts))).toEqual([texts.join('')]);
  });

  test('joins a short last line whose box is much thinner than the others', () => {
    const lines = [
      ...printStack(direction, ['　坂の上の図書館からは灯台', 'と港の小さな船がよく見えま']),
      printLine('す。', 0, 3.6, 0.62),
    ];
    expect(readSelected(lines)).toHaveLength(1);
  });

  test('gives each line of dialogue its own block', () => {
    const lines = printStack(direction, ['「次の船は何時ですか」', '「うん」', ...PARAGRAPH_LINES]);
    expect(readSelected(lines)).toEqual(['「次の船は何時ですか」', '「うん」', PARAGRAPH]);
  });

  test('follows a paragraph across a one-character gutter into the next column', () => {
    expect(readSelected(twoColumns)).toEqual([
      '坂の上の図書館からは灯台がよく見えた。風が止むと、誰かがラジオのスイッチを入れた。',
      PARAGRAPH,
    ]);
  });

  test('outlines a paragraph once in each of its columns', () => {
    expect(buildBlocks(twoColumns).map(block => block.outlines.length)).toEqual([2, 1]);
  });

  test('reassembles a split line', () => {
    expect(readSelected([printLine('は禁煙です', 2.2, 0), printLine('館内', 0, 0)])).toEqual([
      '館内は禁煙です',
    ]);
  });

  test('drops a character that both parts of a split line contain', () => {
    expect(readSelected([printLine('館内は', 0, 0), printLine('は禁煙です', 2, 0)])).toEqual([
      '館内は禁煙です',
    ]);
  });

  test('keeps a doubled character at a split', () => {
    expect(readSelected([printLine('入口はこ', 0, 0), printLine('こです', 4, 0)])).toEqual([
      '入口はここです',
    ]);
  });

  test('leaves out printed furigana', () => {
    const lines = [
      ...printStack(direction, PARAGRAPH_LINES),
      printLine('しま', 1, -0.5, 0.5),
      printLine('やど', 9, 1.2, 0.5),
    ];
    expect(buildBlocks(lines).map(block => block.text)).toEqual([PARAGRAPH]);
  });

  test('leaves out the furigana of several words that was returned as one line', () => {
    const lines = [printLine('島へ渡る船', 0, 0), printLine('しま      わた      ふね', 0, -0.5, 0.42)];
    expect(readSelected(lines)).toEqual(['島へ渡る船']);
  });

  test.each(['おすすめ', 'ミニ', '2'])('lists a small %s beside a heading as an unselected block', text => {
    expect(buildBlocks([printLine(text, 0, -0.6, 0.5), printLine('天丼', 0, 0)])).toMatchObject([
      { text: '天丼', isSelectedByDefault: true },
      { text, isSelectedByDefault: false },
    ]);
  });

  test('lists a small kana word beside a dish with a price', () => {
    const lines = [printLine('おすすめ', 0, -0.6, 0.5), printLine('天丼', 0, 0), printLine('九百円', 10, 0)];
    expect(buildBlocks(lines).map(block => block.text)).toEqual(['天丼 九百円', 'おすすめ']);
  });

  test('leaves out the furigana of a one-line sentence', () => {
    const lines = [printLine('はや', 0, -0.5, 0.5), printLine('早く逃げろ！', 0, 0)];
    expect(buildBlocks(lines).map(block => block.text)).toEqual(['早く逃げろ！']);
  });

  test('leaves out the furigana of a paragraph that the page cuts after one line', () => {
    const lines = [
      ...printStack(direction, [...PARAGRAPH_LINES, '　坂の上の図書館からは灯台']),
      printLine('さか', 1, 4.6, 0.5),
    ];
    expect(buildBlocks(lines).map(block => block.text)).toEqual([PARAGRAPH, '坂の上の図書館からは灯台']);
  });

  test('keeps a small kana line that is beside no kanji', () => {
    expect(readSelected([printLine('あつあつ', 0, -0.6, 0.5), printLine('ラーメン', 0, 0)])).toEqual([
      'あつあつ',
      'ラーメン',
    ]);
  });

  test('keeps a small kana sentence beside kanji', () => {
    expect(readSelected([printLine('ごみをすてない', 0, -0.6, 0.5), printLine('投棄禁止', 0, 0)])).toContain(
      'ごみをすてない',
    );
  });
});

describe('signs and lists', () => {
  test('joins widely spaced lines when a word is cut between them', () => {
    const lines = printStack('horizontal', ['本日は都合によりお休', 'みいたします'], { pitch: 2 });
    expect(readSelected(lines)).toEqual(['本日は都合によりお休みいたします']);
  });

  test('separates a translation from the Japanese above it', () => {
    expect(readSelected(printStack('horizontal', ['立入禁止', 'KEEP OUT'], { pitch: 1.3 }))).toEqual([
      '立入禁止',
      'KEEP OUT',
    ]);
  });

  test('puts a space between wrapped Latin words', () => {
    expect(readSelected(printStack('horizontal', ['Please keep off', 'the grass'], { pitch: 1.3 }))).toEqual([
      'Please keep off the grass',
    ]);
  });

  test('keeps a number with the heading after it', () => {
    expect(readSelected([printRow('2', 0, 0.1, 0.7), printRow('島の暮らし', 1.8, 0)])).toEqual([
      '2 島の暮らし',
    ]);
  });

  test('starts a block at each bullet', () => {
    const texts = ['・走らない', '・騒がない'];
    expect(readSelected(printStack('horizontal', texts, { pitch: 1.3 }))).toEqual(texts);
  });

  test('keeps the entries of a tightly set list apart', () => {
    const texts = ['東口', '市役所', 'バスのりば', '中央病院'];
    expect(readSelected(printStack('horizontal', texts, { pitch: 1.3 }))).toEqual(texts);
  });
});

test('returns the characters of a line read across a bubble to their columns', () => {
  const lines = [printRow('負絶', -2.1, 0, 1.05), printColumn('対に', 1, 0), printColumn('けない', 1, 1.1)];
  expect(readSelected(lines)).toEqual(['絶対に負けない']);
});
