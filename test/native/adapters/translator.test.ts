import { createTranslator } from '../../../native/adapters/translator';

const MINUTE_MS = 60_000;
const PENDING_PROMISE = new Promise(() => {});

function createFixture(platform = 'ios') {
  const system = {
    listLanguages: jest.fn(),
    checkAvailability: jest.fn().mockResolvedValue('downloadable'),
    hasNetworkConnection: jest.fn().mockResolvedValue(true),
    requestDownload: jest.fn().mockResolvedValue(true),
    translateSentences: jest.fn(async (sentences, lang) =>
      sentences.map(sentence => `[${lang}] ${sentence}`),
    ),
  };
  return { translator: createTranslator(system, platform), system };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['installed', 'ready'],
  ['downloadable', 'notDownloaded'],
  ['unsupported', 'unsupported'],
])('the availability %s gives the status %s', async (availability, expectedStatus) => {
  const { translator, system } = createFixture();
  system.checkAvailability.mockResolvedValue(availability);
  expect(await translator.status('en')).toBe(expectedStatus);
});

test('target languages are unique, sorted by name and exclude Japanese', async () => {
  const { translator, system } = createFixture();
  const english = { code: 'en', name: 'English' };
  const german = { code: 'de', name: 'German' };
  system.listLanguages.mockResolvedValue([german, { code: 'ja', name: 'Japanese' }, english, english]);
  expect(await translator.listLanguages()).toEqual([english, german]);
});

test.each([
  ['android', 'Powered by Google Translate'],
  ['ios', null],
])('the attribution on %s is %s', (platform, expectedAttribution) => {
  expect(createFixture(platform).translator.attribution).toBe(expectedAttribution);
});

describe('download', () => {
  test('rejects with offline without contacting the system', async () => {
    const { translator, system } = createFixture();
    system.hasNetworkConnection.mockResolvedValue(false);
    await expect(translator.download('en')).rejects.toMatchObject({ code: 'offline' });
    expect(system.requestDownload).not.toHaveBeenCalled();
  });

  test('marks only its own language as downloading while the request is pending', async () => {
    const { translator, system } = createFixture();
    system.requestDownload.mockReturnValue(PENDING_PROMISE);
    translator.download('en');
    await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);
    expect(await translator.status('en')).toBe('downloading');
    expect(await translator.status('de')).toBe('notDownloaded');
  });

  test('stays downloading after the request resolves, until the pack is installed', async () => {
    const { translator, system } = createFixture();
    await translator.download('en');
    expect(await translator.status('en')).toBe('downloading');
    system.checkAvailability.mockResolvedValue('installed');
    expect(await translator.status('en')).toBe('ready');
  });

  test('reverts to notDownloaded if a background download never finishes', async () => {
    const { translator } = createFixture();
    await translator.download('en');
    jest.advanceTimersByTime(2 * MINUTE_MS);
    expect(await translator.status('en')).toBe('notDownloaded');
  });

  test('reverts to notDownloaded if the user declines', async () => {
    const { translator, system } = createFixture();
    system.requestDownload.mockResolvedValue(false);
    await translator.download('en');
    expect(await translator.status('en')).toBe('notDownloaded');
  });

  test('reverts to notDownloaded after a failure', async () => {
    const { translator, system } = createFixture();
    system.requestDownload.mockRejectedValue(new Error('No space left'));
    await expect(translator.download('en')).rejects.toThrow('No space left');
    expect(await translator.status('en')).toBe('notDownloaded');
  });

  test('times out after five minutes', async () => {
    const { translator, system } = createFixture();
    system.requestDownload.mockReturnValue(PENDING_PROMISE);
    const errorMessage = translator.download('en').catch(error => error.message);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    expect(await errorMessage).toBe('requestDownload timed out after 300000 ms');
  });
});

describe('translate', () => {
  test('sends one request to the system at a time', async () => {
    const { translator, system } = createFixture();
    system.translateSentences.mockReturnValue(PENDING_PROMISE);
    translator.translate(['一。'], 'en');
    translator.translate(['二。'], 'en');
    await jest.advanceTimersByTimeAsync(MINUTE_MS - 1);
    expect(system.translateSentences.mock.calls).toEqual([[['一。'], 'en']]);
  });

  test('continues with the next request after a timeout', async () => {
    const { translator, system } = createFixture();
    system.translateSentences.mockReturnValueOnce(PENDING_PROMISE);
    const errorMessage = translator.translate(['一。'], 'en').catch(error => error.message);
    const nextTranslation = translator.translate(['二。', '三。'], 'en');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(await errorMessage).toBe('translateSentences timed out after 60000 ms');
    expect(await nextTranslation).toEqual(['[en] 二。', '[en] 三。']);
  });
});
