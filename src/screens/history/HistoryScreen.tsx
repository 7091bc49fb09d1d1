import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Column } from '../../components/Column';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Screen } from '../../components/Screen';
import { SegmentedControl, type Option } from '../../components/SegmentedControl';
import { StatusView } from '../../components/StatusView';
import { TitleBar } from '../../components/TitleBar';
import { useHistoryWrite } from '../../lib/useStoreWrites';
import type { ScreenProps } from '../../navigation/types';
import { usePassageCount } from '../../store/hooks';
import type { HistoryFilter } from '../../store/types';
import { HistoryList } from './HistoryList';
import { formatPassageCount } from './passageCount';
import { SearchField } from './SearchField';
import { useHistoryItems } from './useHistoryItems';

const PAGE_SIZE = 30;

const FILTER_OPTIONS: Option<HistoryFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'favorites', label: 'Favorites' },
];

const EMPTY_STATES = {
  all: {
    icon: History,
    title: 'No passages yet',
    message: 'Paste some text or take a photo. What you read is saved here.',
  },
  favorites: {
    icon: Star,
    title: 'No favorites yet',
    message: 'Tap the star on a passage to keep it for good.',
  },
  search: {
    icon: SearchX,
    title: 'No matches',
    message: 'Try a shorter search, written as it is in the passage.',
  },
};

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const writeHistory = useHistoryWrite();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const [query, setQuery] = useState('');
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const counts = { all: usePassageCount('all'), favorites: usePassageCount('favorites') };
  const nonFavoriteCount = counts.all - counts.favorites;
  const { summaries, excerptsById, isSearching } = useHistoryItems(filter, query, maxCount);

  function changeFilter(nextFilter: HistoryFilter): void {
    setFilter(nextFilter);
    setMaxCount(PAGE_SIZE);
  }

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setMaxCount(PAGE_SIZE);
  }

  function clearHistory(): void {
    setIsConfirmingClear(false);
    writeHistory(store => store.clearNonFavorites());
  }

  return (
    <Screen>
      <TitleBar
        title="History"
        onBack={navigation.goBack}
        actions={[
          {
            icon: Trash,
            label: 'Clear history',
            disabled: nonFavoriteCount === 0,
            onPress: () => setIsConfirmingClear(true),
          },
        ]}
      />
      <Column className="gap-2.5 px-gutter pb-1 pt-4">
        <SearchField isBusy={isSearching} onChangeQuery={changeQuery} />
        <SegmentedControl label="Filter" options={FILTER_OPTIONS} value={filter} onChange={changeFilter} />
      </Column>
      {summaries.length > 0 ? (
        <HistoryList
          scrollResetKey={`${filter}/${query}`}
          summaries={summaries}
          excerptsById={excerptsById}
          onEndReached={() => setMaxCount(count => (summaries.length < count ? count : count + PAGE_SIZE))}
        />
      ) : (
        <StatusView {...EMPTY_STATES[counts[filter] === 0 ? filter : 'search']} />
      )}
      <ConfirmationSheet
        isOpen={isConfirmingClear}
        title={`Clear ${formatPassageCount(nonFavoriteCount)}?`}
        message="Favorites are kept. This can't be undone."
        confirmLabel="Clear"
        onConfirm={clearHistory}
        onCancel={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}
