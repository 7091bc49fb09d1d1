import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSpeakerStandIn } from '../stand-ins/speaker';
import { createMemoryStorage } from '../stand-ins/storage';
import { pressButton, renderApp, renderPassage } from './support/renderApp';

async function startSpeaking(speaker = createSpeakerStandIn()) {
  await renderPassage('本を読む。山だ。', { speaker });
  await pressButton('Speak');
  return speaker;
}

const getSpokenTexts = speaker => speaker.utterances.map(utterance => utterance.text);

test('sentences are queued one at a time', async () => {
  const speaker = await startSpeaking();
  expect(getSpokenTexts(speaker)).toEqual(['本を読む。']);
  await act(async () => speaker.finishUtterance());
  expect(getSpokenTexts(speaker)).toEqual(['本を読む。', '山だ。']);
});

test('Stop turns back into Speak after the last sentence', async () => {
  const speaker = await startSpeaking();
  await act(async () => speaker.finishUtterance());
  await act(async () => speaker.finishUtterance());
  expect(screen.getByRole('button', { name: 'Speak' })).toBeOnTheScreen();
});

test.each(['Stop', 'Back'])('%s silences the voice and drops the queue', async buttonName => {
  const speaker = await startSpeaking();
  await pressButton(buttonName);
  expect([speaker.isSpeaking(), getSpokenTexts(speaker)]).toEqual([false, ['本を読む。']]);
});

test('a missing voice is reported', async () => {
  await startSpeaking(createSpeakerStandIn({ hasVoice: false }));
  expect(screen.getByText('Install a Japanese voice in system settings')).toBeOnTheScreen();
});

test('an engine failure is reported and ends the speaking state', async () => {
  await startSpeaking({
    ...createSpeakerStandIn(),
    speak: () => Promise.reject(new Error('engine failure')),
  });
  expect(screen.getByText("Couldn't play the voice. Try again.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Speak' })).toBeOnTheScreen();
});

test('a failure after Stop is not reported', async () => {
  let rejectUtterance;
  await startSpeaking({
    ...createSpeakerStandIn(),
    speak: () => new Promise((_resolve, reject) => (rejectUtterance = reject)),
  });
  await pressButton('Stop');
  await act(async () => rejectUtterance(new Error('engine failure')));
  expect(screen.queryByText(/Couldn't play the voice/)).toBeNull();
});

test('the rate setting reaches the voice', async () => {
  const { speaker } = await renderApp();
  await pressButton('Settings');
  await act(async () => fireEvent(screen.getByLabelText('Speech rate'), 'valueChange', 1.3000001));
  await pressButton('Hear this rate');
  expect(speaker.utterances.map(utterance => utterance.rate)).toEqual([1.3]);
});

test('Settings says when no voice is installed', async () => {
  await renderApp({ speaker: createSpeakerStandIn({ hasVoice: false }) });
  await pressButton('Settings');
  expect(screen.getByText('Install a Japanese voice in system settings')).toBeOnTheScreen();
});

test('the slider is reset when the rate cannot be saved', async () => {
  const storage = createMemoryStorage();
  await renderApp({ storage });
  await pressButton('Settings');
  storage.failWritesAfter(0);
  const draggedSlider = screen.getByLabelText('Speech rate');
  await act(async () => fireEvent(draggedSlider, 'valueChange', 1.5));
  await act(async () => fireEvent(draggedSlider, 'slidingComplete', 1.5));
  expect(screen.getByLabelText('Speech rate') === draggedSlider).toBe(false);
  expect(screen.getByLabelText('Speech rate').props.value).toBe(1);
});
