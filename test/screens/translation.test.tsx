import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTranslatorStandIn } from '../stand-ins/translator';
import { pressButton, renderApp, renderPassage } from './support/renderApp';

const PASSAGE = '本を読む。山だ。';
const TRANSLATIONS = ['[en] 本を読む。', '[en] 山だ。'];

const getTranslations = () => screen.queryAllByText(/^\[\w+\] /).map(node => node.props.children);

async function renderWithTranslator(state, text = PASSAGE) {
  const translator = createTranslatorStandIn(state);
  const translate = jest.spyOn(translator, 'translate');
  await renderPassage(text, { translator });
  return translate;
}

test('the translation appears after Download without a second tap', async () => {
  await renderWithTranslator({ packStatus: 'notDownloaded' });
  await pressButton('Translate');
  await pressButton('Download');
  expect(getTranslations()).toEqual(TRANSLATIONS);
});

test('a download that the system completes later is noticed', async () => {
  const state = { packStatus: 'downloading' };
  await renderWithTranslator(state);
  await pressButton('Translate');
  expect(screen.getByText(/Downloading the language pack/)).toBeOnTheScreen();
  state.packStatus = 'ready';
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(getTranslations()).toEqual(TRANSLATIONS);
});

test('the offline message disappears when the connection returns', async () => {
  const state = { packStatus: 'notDownloaded', isOffline: true };
  await renderWithTranslator(state);
  await pressButton('Translate');
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(screen.getByText(/^Connect once/)).toBeOnTheScreen();
  state.isOffline = false;
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(screen.queryByText(/^Connect once/)).toBeNull();
});

test('a failed download keeps the prompt and names the next step', async () => {
  const translator = createTranslatorStandIn({ packStatus: 'notDownloaded' });
  await renderPassage(PASSAGE, {
    translator: { ...translator, download: () => Promise.reject(new Error('timeout')) },
  });
  await pressButton('Translate');
  await pressButton('Download');
  expect(screen.getByText(/The download didn't finish/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Download' })).toBeEnabled();
});

test('an unsupported language disables Translate and gives the reason', async () => {
  await renderWithTranslator({ packStatus: 'unsupported' });
  expect(screen.getByRole('button', { name: 'Translate' })).toBeDisabled();
  expect(screen.getByText(/can't translate Japanese to English/)).toBeOnTheScreen();
});

test('a failed translation can be retried', async () => {
  const state = { packStatus: 'ready', shouldFailTranslation: true };
  await renderWithTranslator(state);
  await pressButton('Translate');
  state.shouldFailTranslation = false;
  await pressButton('Try again');
  expect(getTranslations()).toEqual(TRANSLATIONS);
});

test('a result with a missing sentence counts as a failure', async () => {
  (await renderWithTranslator({ packStatus: 'ready' })).mockResolvedValue(['one result']);
  await pressButton('Translate');
  expect(screen.getByText("Couldn't translate this passage.")).toBeOnTheScreen();
});

test('the stored translation is reused when the passage is opened again', async () => {
  const translate = await renderWithTranslator({ packStatus: 'ready' });
  for (const buttonName of ['Translate', 'Back', 'Paste', 'Translate']) {
    await pressButton(buttonName);
  }
  expect(getTranslations()).toEqual(TRANSLATIONS);
  expect(translate).toHaveBeenCalledTimes(1);
});

test('a new target language replaces the stored translation', async () => {
  await renderWithTranslator({ packStatus: 'ready' });
  for (const buttonName of ['Translate', 'Back', 'Settings', /^Language/]) {
    await pressButton(buttonName);
  }
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'French' })));
  for (const buttonName of ['Back', 'Paste', 'Translate']) {
    await pressButton(buttonName);
  }
  expect(getTranslations()).toEqual(['[fr] 本を読む。', '[fr] 山だ。']);
});

test('leaving the screen stops a long translation after the current batch', async () => {
  const translate = await renderWithTranslator({ packStatus: 'ready' }, '山だ。'.repeat(50));
  let finishBatch;
  translate.mockImplementation(sentences => new Promise(resolve => (finishBatch = () => resolve(sentences))));
  await pressButton('Translate');
  await pressButton('Back');
  await act(async () => finishBatch());
  expect(translate).toHaveBeenCalledTimes(1);
});

test('a long translation is shown page by page', async () => {
  await renderWithTranslator({ packStatus: 'ready' }, '山だ。'.repeat(50));
  await pressButton('Translate');
  await pressButton('Show more (10 left)');
  expect(getTranslations()).toHaveLength(50);
});

test("the provider's attribution appears with the result", async () => {
  await renderPassage(PASSAGE, {
    translator: { ...createTranslatorStandIn(), attribution: 'Powered by Example' },
  });
  await pressButton('Translate');
  expect(screen.getByText('Powered by Example')).toBeOnTheScreen();
});

describe("Home's pack offer", () => {
  const queryOffer = () => screen.queryByText('Download the English pack');

  test('downloads the pack', async () => {
    const state = { packStatus: 'notDownloaded' };
    await renderApp({ translator: createTranslatorStandIn(state) });
    await pressButton(/Download the English pack/);
    expect([state.packStatus, queryOffer()]).toEqual(['ready', null]);
  });

  test('stays dismissed after a restart', async () => {
    const services = await renderApp({
      translator: createTranslatorStandIn({ packStatus: 'notDownloaded' }),
    });
    await pressButton('Dismiss');
    screen.unmount();
    await renderApp(services);
    expect(queryOffer()).toBeNull();
  });
});
