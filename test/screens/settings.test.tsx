import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { version } from '../../package.json';
import { createEmptyStore, recordNumberedPassages, reopenStore } from '../app/store/support';
import { createStandInServices } from '../stand-ins/services';
import { pressButton, renderApp, renderPassage } from './support/renderApp';

async function renderSettings(passageCount = 0) {
  const { store, storage } = createEmptyStore();
  recordNumberedPassages(store, passageCount);
  const system = { ...createStandInServices(Platform.OS).system, shareFuriganaSettings: jest.fn() };
  await renderApp({ storage, system });
  await pressButton('Settings');
  return { storage, system };
}

async function selectOption(name: string) {
  const option = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(option));
}

function turnFuriganaOff() {
  fireEvent(screen.getByLabelText('Furigana'), 'valueChange', false);
}

describe('Settings', () => {
  test.each([
    ['Large', { fontStep: 3 }],
    ['Dark', { appearance: 'dark' }],
    ['100', { historyLimit: 100 }],
  ])('selecting %s stores %j at once', async (name, expected) => {
    const { storage } = await renderSettings();
    await selectOption(name);
    expect(screen.getByRole('radio', { name })).toBeChecked();
    expect(reopenStore(storage).getSettings()).toMatchObject(expected);
  });

  test('tapping the Furigana label toggles its switch', async () => {
    const { storage } = await renderSettings();
    fireEvent.press(screen.getByText('Furigana'));
    expect(reopenStore(storage).getSettings().furiganaOn).toBe(false);
  });

  test('the furigana settings are shared with the extension at start and on each change', async () => {
    const { system } = await renderSettings();
    await pressButton(/Show furigana on/);
    await selectOption('Grade 3 and up');
    await selectOption('Large');
    turnFuriganaOff();
    expect(system.shareFuriganaSettings.mock.calls.flat()).toEqual([
      { furiganaOn: true, furiganaMinGrade: 0 },
      { furiganaOn: true, furiganaMinGrade: 3 },
      { furiganaOn: false, furiganaMinGrade: 3 },
    ]);
  });

  test('a setting that cannot be saved shows a toast and stays as it was', async () => {
    const { storage } = await renderSettings();
    storage.failWritesAfter(0);
    await selectOption('Large');
    expect(screen.getByText("Couldn't save this setting")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Medium' })).toBeChecked();
  });

  test('a lower history limit deletes passages after a confirmation with their count', async () => {
    const { storage } = await renderSettings(101);
    await selectOption('100');
    expect(screen.getByText('Delete 1 passage?')).toBeOnTheScreen();
    await pressButton('Delete');
    expect(reopenStore(storage).countPassages('all')).toBe(100);
  });

  test('canceling a lower history limit keeps the limit and the passages', async () => {
    const { storage } = await renderSettings(101);
    await selectOption('100');
    await pressButton('Cancel');
    expect(screen.getByRole('radio', { name: '1000' })).toBeChecked();
    expect(reopenStore(storage).countPassages('all')).toBe(101);
  });

  test("Reading's sheet changes the same settings", async () => {
    const { storage } = createEmptyStore();
    await renderPassage('本を読む', { storage });
    await pressButton('Reading settings');
    turnFuriganaOff();
    expect(reopenStore(storage).getSettings().furiganaOn).toBe(false);
  });
});

test("the extension guide is for this platform's browser", async () => {
  await renderSettings();
  await pressButton(/Browser extension/);
  expect(
    screen.getByText(`Furigana in ${Platform.select({ ios: 'Safari', android: 'Firefox' })}`),
  ).toBeOnTheScreen();
});

describe('About', () => {
  beforeEach(async () => {
    await renderSettings();
    await pressButton(/About/);
  });

  test('shows the version', () => {
    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  test('names ML Kit in the privacy statement and the credits on Android only', () => {
    expect(screen.queryAllByText(/ML Kit/)).toHaveLength(Platform.select({ ios: 0, android: 2 }));
  });

  test.each([
    [/IPADIC/, /^Copyright 2000, 2001, 2002, 2003 Nara Institute of Science and Technology/],
    [/EDICT/, /^GENERAL DICTIONARY LICENCE STATEMENT/],
    [/Training corpora/, /^Tanaka Corpus/],
    [/Pretendard JP/, /^SIL OPEN FONT LICENSE Version 1.1/],
    ...Platform.select({ ios: [], android: [[/Google ML Kit/, /GOOGLE DISCLAIMS ALL WARRANTIES/]] }),
  ])('the credit %s opens its license text', async (name, expected) => {
    await pressButton(name);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
