import { createSearchPattern, findExcerpt } from '../../../src/screens/history/search';

function searchText(text: string, query: string) {
  return findExcerpt(text, createSearchPattern(query)!);
}

test('a blank query has no pattern', () => {
  expect(createSearchPattern(' \u3000')).toBeNull();
});

test('splits the text around the first match, as written', () => {
  expect(searchText('本当？本です！', '本で')).toEqual({ before: '本当？', match: '本で', after: 'す！' });
});

test.each([
  ['hiragana finds katakana', '生ビール', 'びーる', 'ビール'],
  ['half-width kana finds katakana', '生ビール', 'ﾋﾞｰﾙ', 'ビール'],
  ['katakana finds half-width kana', '生ﾋﾞｰﾙ', 'ビール', 'ビール'],
  ['composed kana finds decomposed kana', '生ビール'.normalize('NFD'), 'ビール', 'ビール'],
  ['lowercase finds full-width capitals', 'ＪＲ線', 'jr', 'JR'],
  ['a word is found across a line break', '刺身\r\n定食', '刺身定食', '刺身 定食'],
  ['a supplementary character is found', '𠮷野家', '𠮷', '𠮷'],
  ['pattern syntax is literal', 'a[b]\\(c.*)+?^$|{1}', '[b]\\(c.*)+?^$|{1}', '[b]\\(c.*)+?^$|{1}'],
])('%s', (_name, text, query, expected) => {
  expect(searchText(text, query)?.match).toBe(expected);
});

test('a dot does not match an arbitrary character', () => {
  expect(searchText('本を読む', '.')).toBeUndefined();
});

test('a late match is shown with its context', () => {
  expect(searchText(`${'あ'.repeat(200)}猫${'い'.repeat(200)}`, '猫')).toEqual({
    before: `…${'あ'.repeat(12)}`,
    match: '猫',
    after: `${'い'.repeat(46)}…`,
  });
});

test('the context never starts inside a surrogate pair', () => {
  expect(searchText(`${'𠮷'.repeat(40)}の猫`, '猫')?.before).toBe(`…${'𠮷'.repeat(5)}の`);
});
