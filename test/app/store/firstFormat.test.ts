import { createMemoryStorage } from '../../stand-ins/storage';
import storedValues from './fixtures/format-v1.json';
import { listPassages, reopenStore } from './support';

// The fixture is what version 1.0 writes. Never regenerate it: every later release must open it.
function openFixture() {
  return reopenStore(createMemoryStorage(Object.entries(storedValues)));
}

test('reads the settings of format v1', () => {
  expect(openFixture().getSettings()).toMatchObject({
    furiganaOn: false,
    furiganaMinGrade: 3,
    fontStep: 3,
    speechRate: 0.8,
    targetLang: 'fr',
    historyLimit: 100,
    appearance: 'dark',
    isPackOfferDismissed: true,
  });
});

test('reads the passages of format v1', () => {
  expect(listPassages(openFixture())).toMatchObject([
    {
      text: '辛い。本を読む。',
      source: 'paste',
      createdAt: '2027-01-04T09:00:00.000Z',
      openedAt: '2027-01-06T11:00:00.000Z',
      isFavorite: true,
      pickedReadings: [{ start: 0, end: 2, reading: 'つらい' }],
      translation: ["C'est dur.", 'Je lis un livre.'],
      translationLang: 'fr',
    },
    { text: '冷奴 四百円\n枝豆 三百円', source: 'photo', isFavorite: false, translation: null },
  ]);
});

test('recognizes a duplicate of a format v1 passage', () => {
  const store = openFixture();
  store.recordPassage('冷奴\u3000四百円\r\n枝豆  三百円\n', 'paste');
  expect(listPassages(store).map(passage => passage.source)).toEqual(['photo', 'paste']);
});
