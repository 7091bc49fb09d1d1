import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { Store } from '../../src/store/store';
import { createEmptyStore, listPreviews, recordNumberedPassages, reopenStore } from '../app/store/support';
import { pressButton, renderApp } from './support/renderApp';

const NOW = new Date(2027, 0, 7, 15, 0);
const SAVE_FAILURE = "Couldn't save to history";

beforeEach(() => jest.setSystemTime(NOW));

function recordThreePassages(store: Store) {
  store.recordPassage('山へ行く', 'typed', new Date(2027, 0, 4, 8, 30));
  store.setFavorite(store.recordPassage('新しい本', 'photo', new Date(2027, 0, 6, 19, 5)).id, true);
  store.recordPassage('本を読む', 'paste', new Date(2027, 0, 7, 12, 40));
}

async function renderHome(populateStore: (store: Store) => unknown = recordThreePassages) {
  const { store, storage } = createEmptyStore();
  populateStore(store);
  await renderApp({ storage });
  return storage;
}

async function renderHistory(populateStore?: (store: Store) => unknown) {
  const storage = await renderHome(populateStore);
  await pressButton('History');
  return storage;
}

function expectPreviews(expected: string[]) {
  const previews = screen.queryAllByTestId('passage-preview');
  expect(previews).toHaveLength(expected.length);
  previews.forEach((preview, index) => expect(preview).toHaveTextContent(expected[index]));
}

function showFavorites() {
  fireEvent.press(screen.getByRole('radio', { name: 'Favorites' }));
}

function runDeleteAction(name: RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

function starFirstRow() {
  fireEvent.press(
    within(screen.getAllByTestId('passage-row')[0]).getByRole('button', { name: 'Add to favorites' }),
  );
}

async function searchHistory(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search'), query);
  await act(() => jest.advanceTimersByTimeAsync(1));
}

describe('list', () => {
  test('groups the passages by day, newest first', async () => {
    await renderHistory();
    const titles = within(screen.getByTestId('history-list')).getAllByRole('heading');
    expect(titles.map(title => title.props.children)).toEqual(['Today', 'Yesterday', 'Monday, January 4']);
    expectPreviews(['本を読む', '新しい本', '山へ行く']);
  });

  test('a row shows its date', async () => {
    await renderHistory();
    expect(screen.getByRole('button', { name: /新しい本/ })).toHaveTextContent(/Jan 6, 19:05/);
  });

  test('an empty history says so under both filters', async () => {
    await renderHistory(() => {});
    expect(screen.getByText('No passages yet')).toBeOnTheScreen();
    showFavorites();
    expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
  });

  test('a starred passage joins Favorites', async () => {
    await renderHistory();
    starFirstRow();
    showFavorites();
    expectPreviews(['本を読む', '新しい本']);
  });

  test('a star that cannot be saved shows the toast', async () => {
    (await renderHistory()).failWritesAfter(0);
    starFirstRow();
    expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
  });

  test('an opened passage is first on returning from Reading', async () => {
    await renderHistory();
    await pressButton(/山へ行く/);
    await pressButton('Back to History');
    expectPreviews(['山へ行く', '本を読む', '新しい本']);
  });
});

describe('deleting', () => {
  test('the screen reader action deletes a passage', async () => {
    await renderHistory();
    runDeleteAction(/新しい本/);
    expectPreviews(['本を読む', '山へ行く']);
  });

  test('Undo restores the passage with its star', async () => {
    const storage = await renderHistory();
    runDeleteAction(/新しい本/);
    await pressButton('Undo');
    expectPreviews(['本を読む', '新しい本', '山へ行く']);
    expect(listPreviews(reopenStore(storage), 'favorites')).toEqual(['新しい本']);
  });

  test('a failed delete shows the toast and keeps the row', async () => {
    (await renderHistory()).failWritesAfter(0);
    runDeleteAction(/新しい本/);
    expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
    expectPreviews(['本を読む', '新しい本', '山へ行く']);
  });

  test('clearing gives the count and keeps the favorites', async () => {
    await renderHistory();
    await pressButton('Clear history');
    expect(screen.getByText('Clear 2 passages?')).toBeOnTheScreen();
    await pressButton('Clear');
    expectPreviews(['新しい本']);
    expect(screen.getByRole('button', { name: 'Clear history' })).toBeDisabled();
  });

  test('canceling the confirmation deletes nothing', async () => {
    const storage = await renderHistory();
    await pressButton('Clear history');
    await pressButton('Cancel');
    expect(reopenStore(storage).countPassages('all')).toBe(3);
  });
});

describe('search', () => {
  test('lists the passages that contain the query', async () => {
    await renderHistory();
    await searchHistory('本');
    expectPreviews(['本を読む', '新しい本']);
  });

  test('applies within Favorites', async () => {
    await renderHistory();
    showFavorites();
    await searchHistory('本');
    expectPreviews(['新しい本']);
  });

  test('says when nothing matches', async () => {
    await renderHistory();
    await searchHistory('猫');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  test('Clear search lists every passage again', async () => {
    await renderHistory();
    await searchHistory('猫');
    await pressButton('Clear search');
    expectPreviews(['本を読む', '新しい本', '山へ行く']);
  });

  test('a deleted result disappears at once', async () => {
    await renderHistory();
    await searchHistory('本');
    runDeleteAction(/Jan 6/);
    expectPreviews(['本を読む']);
  });
});

describe('Recent on Home', () => {
  test('is absent while the history is empty', async () => {
    await renderHome(() => {});
    expect(screen.queryByText('Recent')).toBeNull();
  });

  test('lists the latest three passages', async () => {
    await renderHome(store => recordNumberedPassages(store, 5));
    expectPreviews(['第4話', '第3話', '第2話']);
  });

  test('relabels its dates when the app returns on the next day', async () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    await renderHome();
    jest.setSystemTime(new Date(2027, 0, 8, 7, 0));
    act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    expect(await screen.findByText('Yesterday, 12:40')).toBeOnTheScreen();
  });
});
