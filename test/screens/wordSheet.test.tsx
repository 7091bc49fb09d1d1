import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import type { Token } from '../../engine/token';
import { createAnalyzerStandIn } from '../stand-ins/analyzer';
import { createDictionaryStandIn } from '../stand-ins/dictionary';
import { createSpeakerStandIn } from '../stand-ins/speaker';
import { pressButton, renderPassage } from './support/renderApp';

const TEXT = '本と山';

async function selectWord(word: string) {
  const nativeEvent = { actionName: String(TEXT.indexOf(word)) };
  await act(async () =>
    fireEvent(screen.getAllByLabelText(TEXT, { includeHiddenElements: true }).at(-1), 'accessibilityAction', {
      nativeEvent,
    }),
  );
}

/** Returns an analyzer whose tokens all have `fields`. */
function createAnalyzerWith(fields: Partial<Token>) {
  const analyzer = createAnalyzerStandIn();
  const analyze = async (text: string) =>
    (await analyzer.analyze(text)).map(token => ({ ...token, ...fields }));
  return { ...analyzer, analyze };
}

test('marks only the first sense', async () => {
  await renderPassage(TEXT);
  await selectWord('本');
  const [firstSense, secondSense] = screen.getAllByRole('listitem');
  expect(firstSense).toHaveTextContent('1bookin this sentence');
  expect(secondSense).toHaveTextContent('2script');
});

test('a word without an entry shows its reading and no dictionary form', async () => {
  await renderPassage(TEXT);
  await selectWord('山');
  expect(screen.getByText('No entry found')).toBeOnTheScreen();
  expect(screen.getByText('やま')).toBeOnTheScreen();
  expect(screen.queryByText('Dictionary form')).toBeNull();
});

test('shows the reading while the dictionary opens', async () => {
  await renderPassage(TEXT, {
    dictionary: { ...createDictionaryStandIn(), describeWord: () => new Promise(() => {}) },
  });
  await selectWord('本');
  expect(screen.getByText('Opening the dictionary…')).toBeOnTheScreen();
  expect(screen.getByText('ほん')).toBeOnTheScreen();
});

test('Try again repeats a failed lookup', async () => {
  const { dictionary } = await renderPassage(TEXT);
  jest.spyOn(dictionary, 'describeWord').mockRejectedValueOnce(new Error('disk full'));
  await selectWord('本');
  await pressButton('Try again');
  expect(screen.getByText('book')).toBeOnTheScreen();
});

test('a slow lookup does not replace a later word', async () => {
  const { dictionary } = await renderPassage(TEXT);
  let finishLookup = () => {};
  jest.spyOn(dictionary, 'describeWord').mockImplementationOnce(async (tokens, index) => {
    await new Promise<void>(resolve => (finishLookup = resolve));
    return createDictionaryStandIn().describeWord(tokens, index);
  });
  await selectWord('本');
  await selectWord('山');
  await act(async () => finishLookup());
  expect(screen.getByText('No entry found')).toBeOnTheScreen();
});

test('says when the reading is a guess', async () => {
  await renderPassage(TEXT, { analyzer: createAnalyzerWith({ isReadingGuessed: true }) });
  await selectWord('山');
  expect(screen.getByText(/This reading is a guess/)).toBeOnTheScreen();
});

test('Speak pronounces the picked reading', async () => {
  const speaker = createSpeakerStandIn();
  await renderPassage(TEXT, { speaker, analyzer: createAnalyzerWith({ alternativeReadings: ['もと'] }) });
  await selectWord('本');
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'もと' })));
  await pressButton('Speak');
  expect(speaker.utterances).toEqual([{ text: expect.stringMatching(/^(もと|モト)$/), rate: 1 }]);
});

test('the sheet closes with the back button on Android and its handle on iOS', async () => {
  await renderPassage(TEXT);
  await selectWord('本');
  if (Platform.OS === 'android') {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    await pressButton('Close');
  }
  await act(async () => jest.advanceTimersByTime(1000));
  expect(screen.queryByText('book')).toBeNull();
  expect(screen.getByLabelText(TEXT)).toBeOnTheScreen();
});
