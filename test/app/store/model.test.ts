import fc from 'fast-check';
import { HISTORY_LIMITS, type HistoryLimit } from '../../../src/store/types';
import { createEmptyStore, createNumberedText, recordNumberedPassages, reopenStore } from './support';

const INITIAL_PASSAGE_COUNT = 105;

/** The history rules over a plain array. */
class HistoryModel {
  /** Newest first. */
  entries: { preview: string; isFavorite: boolean }[] = [];
  private limit: HistoryLimit = 1000;

  readText(text: string) {
    const entry = this.entries.find(({ preview }) => preview === text) ?? {
      preview: text,
      isFavorite: false,
    };
    this.deleteText(text);
    this.entries.unshift(entry);
    this.pruneEntries();
  }

  setFavorite(text: string, isFavorite: boolean) {
    this.entries = this.entries.map(entry => (entry.preview === text ? { ...entry, isFavorite } : entry));
  }

  deleteText(text: string) {
    this.entries = this.entries.filter(({ preview }) => preview !== text);
  }

  clearNonFavorites() {
    this.entries = this.entries.filter(entry => entry.isFavorite);
  }

  setLimit(limit: HistoryLimit) {
    const isLowered = limit < this.limit;
    this.limit = limit;
    if (isLowered) {
      this.pruneEntries();
    }
  }

  private pruneEntries() {
    for (let index = this.entries.length - 1; index > 0 && this.entries.length > this.limit; index--) {
      if (!this.entries[index].isFavorite) {
        this.entries.splice(index, 1);
      }
    }
  }
}

function createState() {
  const state = { ...createEmptyStore(), model: new HistoryModel() };
  recordNumberedPassages(state.store, INITIAL_PASSAGE_COUNT).forEach(({ text }) =>
    state.model.readText(text),
  );
  return state;
}

const operationArbitrary = fc.record({
  type: fc.oneof(
    {
      weight: 20,
      arbitrary: fc.constantFrom('read', 'read', 'star', 'unstar', 'delete', 'undo', 'limit', 'restart'),
    },
    { weight: 1, arbitrary: fc.constant('clear') },
  ),
  firstNumber: fc.nat(130),
  // Large batches let the history, and the favorites alone, exceed the limit.
  textCount: fc.constantFrom(1, 1, 3, 110),
  limit: fc.constantFrom(100, ...HISTORY_LIMITS),
});

type State = ReturnType<typeof createState>;
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyOperation(state: State, { type, firstNumber, textCount, limit }: Operation) {
  const { store, model } = state;
  const texts = Array.from({ length: textCount }, (_, index) => createNumberedText(firstNumber + index));
  const ids = texts.flatMap(text => store.findPassage(text)?.id ?? []);
  switch (type) {
    case 'read':
      texts.forEach(text => store.recordPassage(` ${text}`, 'paste'));
      texts.forEach(text => model.readText(text));
      break;
    case 'star':
    case 'unstar':
      ids.forEach(id => store.setFavorite(id, type === 'star'));
      texts.forEach(text => model.setFavorite(text, type === 'star'));
      break;
    case 'delete':
      ids.forEach(id => store.deletePassage(id));
      texts.forEach(text => model.deleteText(text));
      break;
    case 'undo':
      ids.map(id => store.deletePassage(id)!).forEach(passage => store.restorePassage(passage));
      break;
    case 'limit':
      store.updateSettings({ historyLimit: limit });
      model.setLimit(limit);
      break;
    case 'clear':
      store.clearNonFavorites();
      model.clearNonFavorites();
      break;
    case 'restart':
      state.store = reopenStore(state.storage);
      break;
  }
}

function expectStoreToMatchModel({ store, model }: State) {
  const formatEntry = (entry: HistoryModel['entries'][number]) => `${entry.preview} ${entry.isFavorite}`;
  for (const filter of ['all', 'favorites'] as const) {
    const expected = model.entries.filter(entry => filter === 'all' || entry.isFavorite);
    // Counted first, because listing would rebuild an inconsistent index.
    expect(store.countPassages(filter)).toBe(expected.length);
    expect(store.listSummaries(filter, Infinity).map(formatEntry)).toEqual(expected.map(formatEntry));
  }
}

test('the store matches the model after every step of a random operation sequence', () => {
  fc.assert(
    fc.property(fc.array(operationArbitrary, { maxLength: 30, size: 'max' }), operations => {
      const state = createState();
      for (const operation of operations) {
        applyOperation(state, operation);
        expectStoreToMatchModel(state);
      }
    }),
    { seed: 20270108, numRuns: 60 },
  );
});
