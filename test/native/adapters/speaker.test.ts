import { createSpeaker } from '../../../native/adapters/speaker';

function createVoice(identifier: string, overrides = {}) {
  return { identifier, quality: 300, requiresDownload: false, requiresNetwork: false, ...overrides };
}

const UNUSABLE_VOICES = [
  createVoice('network', { quality: 500, requiresNetwork: true }),
  createVoice('missing', { quality: 500, requiresDownload: true }),
];

function createFixture({ voices = [createVoice('local')], platform = 'android' } = {}) {
  const system = {
    listJapaneseVoices: jest.fn().mockResolvedValue(voices),
    speakText: jest.fn().mockResolvedValue(undefined),
    stopSpeaking: jest.fn(),
  };
  const getSpokenTexts = () => system.speakText.mock.calls.map(([text]) => text);
  return { speaker: createSpeaker(system, platform), system, getSpokenTexts };
}

test('speaks with the best installed offline voice', async () => {
  const voices = [...UNUSABLE_VOICES, createVoice('basic'), createVoice('enhanced', { quality: 400 })];
  const { speaker, system } = createFixture({ voices });
  await speaker.speak('ほん', 1);
  expect(system.speakText).toHaveBeenCalledWith('ほん', 'enhanced', 1);
});

test('rejects with noVoice if every voice needs the network or a download', async () => {
  const { speaker } = createFixture({ voices: UNUSABLE_VOICES });
  await expect(speaker.speak('ほん', 1)).rejects.toMatchObject({ code: 'noVoice' });
});

test('finds a voice installed after an earlier lookup', async () => {
  const { speaker, system } = createFixture();
  system.listJapaneseVoices.mockResolvedValueOnce([]);
  expect(await speaker.hasJapaneseVoice()).toBe(false);
  expect(await speaker.hasJapaneseVoice()).toBe(true);
});

test('consecutive utterances share one voice lookup', async () => {
  const { speaker, system } = createFixture();
  await speaker.speak('いち', 1);
  await speaker.speak('に', 1);
  expect(system.listJapaneseVoices).toHaveBeenCalledTimes(1);
});

test('a failed utterance invalidates the cached voice', async () => {
  const { speaker, system } = createFixture();
  system.speakText.mockRejectedValueOnce(new Error('Cannot select the voice'));
  await expect(speaker.speak('ほん', 1)).rejects.toThrow('Cannot select the voice');
  system.listJapaneseVoices.mockResolvedValue([]);
  await expect(speaker.speak('ほん', 1)).rejects.toMatchObject({ code: 'noVoice' });
});

test('stop during the voice lookup cancels the utterance', async () => {
  const { speaker, getSpokenTexts } = createFixture();
  const utterance = speaker.speak('ほん', 1);
  speaker.stop();
  await utterance;
  expect(getSpokenTexts()).toEqual([]);
});

test('a new utterance replaces one that has not started', async () => {
  const { speaker, getSpokenTexts } = createFixture();
  await Promise.all([speaker.speak('いち', 1), speaker.speak('に', 1)]);
  expect(getSpokenTexts()).toEqual(['に']);
});

test("long text is split below Android's limit, between code points", async () => {
  const { speaker, getSpokenTexts } = createFixture();
  const text = `あ\n${'𠮷'.repeat(4998)}`;
  await speaker.speak(text, 1);
  expect(getSpokenTexts().flatMap(chunk => [...chunk])).toEqual([...text]);
  expect(Math.max(...getSpokenTexts().map(chunk => chunk.length))).toBeLessThan(4000);
});

test('stop discards the remaining chunks of long text', async () => {
  const { speaker, system } = createFixture();
  system.speakText.mockImplementation(async () => speaker.stop());
  await speaker.speak('あ'.repeat(5000), 1);
  expect(system.speakText).toHaveBeenCalledTimes(1);
});

test.each([
  ['android', 1.5, 1.5],
  ['ios', 0.5, 0.25],
  ['ios', 1, 0.5],
  ['ios', 1.5, 0.58],
])('on %s the rate %d becomes the system rate %d', async (platform, rate, expectedRate) => {
  const { speaker, system } = createFixture({ platform });
  await speaker.speak('ほん', rate);
  expect(system.speakText).toHaveBeenCalledWith('ほん', 'local', expect.closeTo(expectedRate));
});
