import { loadAnalyzer } from '../../tools/lexicon/loadAnalyzer';
import { ANNOTATED_SENTENCE, createHtml, SENTENCE, setUpBrowser, waitForText, waitForValue } from './harness';

const browser = setUpBrowser();

/** Opens `body` followed by a paragraph, and waits until that last paragraph has its ruby. */
async function openAnnotatedPage(body: string, serveOptions?) {
  const page = await browser.openPage(
    createHtml(`<main>${body}</main><footer>${SENTENCE}</footer>`),
    serveOptions,
  );
  await waitForText(page.locator('footer'), ANNOTATED_SENTENCE);
  return page;
}

test.each([
  ['the title', '<title>日本の本</title>'],
  ['a script', '<script>const text = "日本の本";</script>'],
  ['a style sheet', '<style>q::after { content: "日本の本"; }</style>'],
  ['noscript', '<noscript>日本の本</noscript>'],
  ['code', '<pre>日本の本</pre><code><span style="display: block">日本の本</span></code><kbd>変換</kbd>'],
  ['SVG', '<svg><text y="20">日本の本</text></svg>'],
  ['a text field', '<textarea>日本の本</textarea><input value="日本の本">'],
  ['options', '<select><option>東京都</option></select><datalist><option>大阪府</option></datalist>'],
  ['an editable element', '<div contenteditable=""><p>日本の<b contenteditable="false">本</b></p></div>'],
  ['existing ruby', '<ruby>本気<rp>(</rp><rt>真剣</rt><rp>)</rp></ruby>'],
  ['a Chinese quotation', '<q lang="zh-Hans">中文</q>'],
])('skips %s', async (_name, markup) => {
  const page = await openAnnotatedPage(markup);
  expect(await page.locator('main').innerHTML()).toBe(markup);
});

test('skips text that a component assigns to a slot manually', async () => {
  const page = await openAnnotatedPage(`<p>日本の本</p><script>
    const host = document.querySelector('p');
    const root = host.attachShadow({ mode: 'open', slotAssignment: 'manual' });
    root.appendChild(document.createElement('slot')).assign(host.firstChild);
  </script>`);
  expect(await page.locator('p').innerHTML()).toBe('日本の本');
});

test('shows the same ruby as the app’s analyzer', async () => {
  const text = '昨日、友達と2人で𠮷野家へ行き😀😀、ｶﾞｲﾄﾞの取り扱いについて話し合った。';
  const expected = loadAnalyzer()
    .analyze(text)
    .flatMap(token => token.ruby.map(span => `${text.slice(span.start, span.end)}|${span.reading}`));
  const page = await openAnnotatedPage(text);
  const actual = await page
    .locator('main ruby')
    .evaluateAll(rubies => rubies.map(ruby => `${ruby.textContent}|${ruby.lastChild.dataset.reading}`));
  expect(actual).toEqual(expected);
});

test.each([
  ['bold text', '<b>新</b>しい本', '[新|あたら]しい[本|ほん]'],
  ['a link', '本を<a href="#">読</a>みます', '[本|ほん]を[読|よ]みます'],
  ['a comment', '2<!-- -->人で行く', '[2人|ふたり]で[行|い]く'],
  ['existing ruby', '<ruby>日曜<rt></rt></ruby>日に<ruby>食<rt></rt></ruby>べ物', '日曜日に食べ[物|もの]'],
  ['the middle of a kanji run', '<em>日曜</em>日です', '[日曜|にちようび]日です'],
])('analyzes a sentence split by %s as one', async (_name, markup, expected) => {
  const page = await openAnnotatedPage(markup);
  await waitForText(page.locator('main'), expected);
});

test.each([
  ['blocks', '<div>山</div><div>道</div>'],
  ['lines', '山<br>道'],
  ['flex items', '<nav style="display: flex"><a>山</a><a>道</a></nav>'],
])('does not join words across %s', async (_name, markup) => {
  const page = await openAnnotatedPage(markup);
  await waitForValue(() => page.locator('main ruby').allTextContents(), ['山', '道']);
});

test('keeps text that looks like markup as text', async () => {
  const page = await openAnnotatedPage('本に&lt;img src=x&gt;と&amp;amp;を書く');
  await waitForText(page.locator('main'), '[本|ほん]に<img src=x>と&amp;を[書|か]く');
  expect(await page.locator('img').count()).toBe(0);
});

test.each(['flex; flex-direction: column', 'grid'])(
  'keeps text on one line in a parent with display: %s',
  async display => {
    const page = await openAnnotatedPage(
      `<p style="display: ${display}; gap: 40px">新しい<!-- -->本を<!-- -->読む</p>`,
    );
    const tops = await page.locator('p ruby').evaluateAll(rubies => rubies.map(ruby => ruby.offsetTop));
    expect(tops).toEqual([tops[0], tops[0], tops[0]]);
  },
);

test('is unaffected by the page’s rules for children and ruby', async () => {
  const page = await openAnnotatedPage(
    `<style>p { line-height: 40px } p * { display: block; margin: 30px } p rt { display: none }</style><p>${SENTENCE}</p>`,
  );
  await waitForText(page.locator('p'), ANNOTATED_SENTENCE);
  expect((await page.locator('p').boundingBox()).height).toBe(40);
  expect(await page.locator('p rt').first().isVisible()).toBe(true);
});

test('puts no emphasis marks on a page that resets all properties', async () => {
  const page = await openAnnotatedPage('<style>:where(:not(html)) { all: unset; display: revert }</style>');

  const emphasisStyle = await page
    .locator('footer')
    .evaluate(footer => getComputedStyle(footer).textEmphasisStyle);

  expect(emphasisStyle).toBe('none');
});

test('does not compress the reading of digits set upright in vertical text', async () => {
  const page = await openAnnotatedPage(
    '<p style="writing-mode: vertical-rl"><span style="text-combine-upright: all">42</span>年</p>',
  );

  const combination = await page
    .locator('p rt')
    .evaluate(reading => getComputedStyle(reading).textCombineUpright);

  expect(combination).toBe('none');
});

test.each(['matches', 'closest', 'localName'])('annotates a form with a field named %s', async name => {
  const page = await openAnnotatedPage(`<form>名前<input name="${name}"></form>`);

  await waitForText(page.locator('main'), '[名前|なまえ]');
});

test('annotates an open shadow root under a strict content security policy', async () => {
  const page = await openAnnotatedPage(
    `<div><template shadowrootmode="open"><p>${SENTENCE}</p></template></div>`,
    {
      headers: { 'content-security-policy': "default-src 'none'; require-trusted-types-for 'script'" },
    },
  );
  await waitForText(page.locator('p'), ANNOTATED_SENTENCE);
});
