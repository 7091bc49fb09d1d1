import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../stand-ins/storage';
import { pressButton, renderApp, renderPassage } from './support/renderApp';

async function enterText(...values: string[]) {
  for (const value of values) {
    await act(async () => fireEvent.changeText(screen.getByLabelText('Japanese text'), value));
  }
}

const queryReadingTitle = () => screen.queryByRole('heading', { name: 'Reading' });

test('the field is uncontrolled and unbounded, so that IME composition is not disturbed', async () => {
  await renderApp();
  await enterText('にほ');
  const { value, maxLength } = screen.getByLabelText('Japanese text').props;
  expect([value, maxLength]).toEqual([undefined, undefined]);
});

test('the counter counts code points', async () => {
  await renderApp();
  await enterText('𠮷野家');
  expect(screen.getByText('3 / 5,000')).toBeOnTheScreen();
});

test('typed text stays on Home however long it grows', async () => {
  await renderApp();
  await enterText('あ', 'あたらしいほんをよみます');
  expect(queryReadingTitle()).toBeNull();
});

test('Read opens typed text', async () => {
  await renderApp();
  await enterText('本');
  await pressButton('Read');
  expect(queryReadingTitle()).toBeOnTheScreen();
});

test('ten characters entering the empty field in one change open Reading', async () => {
  await renderApp();
  await enterText('今日は新しい本を読む');
  expect(queryReadingTitle()).toBeOnTheScreen();
});

test('typed text over the limit gets an inline error and a disabled Read button', async () => {
  await renderApp();
  await enterText('あ', 'あ'.repeat(5003));
  expect(screen.getByText(/Too long.*Remove 3 /)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Read' })).toBeDisabled();
});

test('a very large paste after typed text is truncated instead of staying in the field', async () => {
  await renderApp();
  await enterText('あ', 'あ'.repeat(1_000_000));
  expect(screen.getByText('Text was cut to 5,000 characters')).toBeOnTheScreen();
});

test('the field is cleared once its text is in History', async () => {
  await renderApp();
  await enterText('本');
  await pressButton('Read');
  await pressButton('Back');
  expect(screen.getByText('0 / 5,000')).toBeOnTheScreen();
});

test('the field keeps text that could not be saved', async () => {
  const storage = createMemoryStorage();
  await renderApp({ storage });
  storage.failWritesAfter(0);
  await enterText('本');
  await pressButton('Read');
  await pressButton('Back');
  expect(screen.getByText('1 / 5,000')).toBeOnTheScreen();
});

test.each(['', ' \u3000\r\n', '\uFEFF\u200B'])('pasting the blank text %j shows a message', async text => {
  await renderPassage(text);
  expect(screen.getByText('Nothing to paste. Copy some Japanese first.')).toBeOnTheScreen();
});

test('an unreadable clipboard shows a message', async () => {
  await renderApp({
    clipboard: { readText: () => Promise.reject(new Error('denied')), async writeText() {} },
  });
  await pressButton('Paste');
  expect(screen.getByText(/Couldn't read the clipboard/)).toBeOnTheScreen();
});
