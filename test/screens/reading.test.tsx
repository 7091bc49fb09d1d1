import { act, fireEvent, screen } from '@testing-library/react-native';
import * as rubyRowModule from '../../src/components/ruby/RubyRow';
import { createAnalyzerStandIn } from '../stand-ins/analyzer';
import { createMemoryStorage } from '../stand-ins/storage';
import { pressButton, renderApp, renderPassage } from './support/renderApp';

const queryAll = (testId: string) => screen.queryAllByTestId(testId, { includeHiddenElements: true });
const getReadings = () => queryAll('ruby-reading').map(node => node.props.children);

afterEach(() => jest.restoreAllMocks());

test('shows progress while the passage is analyzed', async () => {
  await renderPassage('本', {
    analyzer: { ...createAnalyzerStandIn(), analyze: () => new Promise(() => {}) },
  });
  expect(screen.getByText('Adding furigana…')).toBeOnTheScreen();
});

describe('when analysis fails', () => {
  async function renderFailedAnalysis() {
    const analyzer = createAnalyzerStandIn();
    const analyze = jest.spyOn(analyzer, 'analyze').mockRejectedValue(new Error('truncated lexicon'));
    await renderPassage('本を読む', { analyzer });
    return analyze;
  }

  test('Try again shows the passage', async () => {
    (await renderFailedAnalysis()).mockRestore();
    await pressButton('Try again');
    expect(getReadings()).toEqual(['ほん', 'よ']);
  });

  test('the passage is not saved', async () => {
    await renderFailedAnalysis();
    await pressButton('Back');
    await pressButton('History');
    expect(screen.getByText('No passages yet')).toBeOnTheScreen();
  });
});

describe('when the passage cannot be saved', () => {
  async function renderUnsavedPassage() {
    const storage = createMemoryStorage();
    storage.failWritesAfter(0);
    await renderPassage('本を読む', { storage });
    return storage;
  }

  test('a toast appears and reading continues', async () => {
    await renderUnsavedPassage();
    expect(screen.getByText("Couldn't save to history")).toBeOnTheScreen();
    expect(getReadings()).toEqual(['ほん', 'よ']);
  });

  test('Favorite saves it once storage recovers', async () => {
    (await renderUnsavedPassage()).failWritesAfter(Infinity);
    await pressButton('Favorite');
    expect(screen.getByRole('button', { name: 'Remove Favorite' })).toBeOnTheScreen();
  });
});

test('a passage that is opened again comes from the token cache', async () => {
  const { analyzer } = await renderPassage('本を読む');
  act(() => jest.runOnlyPendingTimers());
  await pressButton('Back');
  const analyze = jest.spyOn(analyzer, 'analyze');
  await pressButton('Paste');
  expect(getReadings()).toEqual(['ほん', 'よ']);
  expect(analyze).not.toHaveBeenCalled();
});

test('the dictionary is preloaded after the passage is shown', async () => {
  const { dictionary } = await renderPassage('本を読む');
  const lookup = jest.spyOn(dictionary, 'lookup');
  act(() => jest.runOnlyPendingTimers());
  expect(lookup).toHaveBeenCalledTimes(1);
});

test('text without Japanese shows a notice and disables Translate', async () => {
  await renderPassage('Hello 😀');
  expect(screen.getByText('No Japanese text detected')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Translate' })).toBeDisabled();
});

test('Copy writes the text without readings', async () => {
  const { clipboard } = await renderPassage('本を読む');
  await clipboard.writeText('');
  await pressButton('Copy');
  expect(await clipboard.readText()).toBe('本を読む');
});

test('a screen reader hears each sentence once and no ruby', async () => {
  const text = '新しい本と新しい山の本を読む。山だ。本だ。';
  await renderPassage(text);
  const labels = screen.getAllByRole('group').map(row => row.props.accessibilityLabel);
  expect(labels.join('')).toBe(text);
  expect(screen.queryByText('ほん')).toBeNull();
});

test('a screen reader action selects a word', async () => {
  await renderPassage('本を読む');
  const row = screen.getByRole('group');
  const { name } = row.props.accessibilityActions.find(action => action.label === 'Look up 読');
  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } }));
  expect(queryAll('selection-highlight')).toHaveLength(1);
});

test('the number of mounted text nodes does not grow with the passage', async () => {
  async function countMountedNodes(repeatCount: number) {
    await renderPassage('新しい本を読みます。'.repeat(repeatCount));
    const nodeCount = queryAll('ruby-base').length + queryAll('ruby-reading').length;
    screen.unmount();
    return nodeCount;
  }
  const shortPassageCount = await countMountedNodes(100);
  expect(shortPassageCount).toBeGreaterThan(0);
  expect(await countMountedNodes(500)).toBe(shortPassageCount);
});

test('a tap renders only the row that it changes', async () => {
  await renderPassage('本を読む。\n'.repeat(8));
  const renderRubyRow = jest.spyOn(rubyRowModule, 'RubyRow');
  const pressEvent = {
    nativeEvent: { pageX: 25 },
    currentTarget: { getBoundingClientRect: () => ({ left: 20 }) },
  };
  await act(async () => fireEvent.press(screen.getAllByRole('group')[3], pressEvent));
  expect(renderRubyRow.mock.calls.map(([props]) => props.selectedIndex)).toEqual([18]);
});

describe('a passage opened from History', () => {
  beforeEach(async () => {
    await renderPassage('本を読む');
    await pressButton('Back');
    await pressButton('History');
    await pressButton(/本を読む/);
  });

  test('links back to History', async () => {
    await pressButton('Back to History');
    expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
  });

  test('returns Home with Back', async () => {
    await pressButton('Back');
    expect(screen.getByText('What are you reading?')).toBeOnTheScreen();
  });
});

test('an error during rendering offers a return to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { clipboard } = await renderApp({
    analyzer: { ...createAnalyzerStandIn(), analyze: async () => [null] },
  });
  await clipboard.writeText('本');
  await pressButton('Paste');
  await pressButton('Go to Home');
  expect(screen.getByText('What are you reading?')).toBeOnTheScreen();
});
