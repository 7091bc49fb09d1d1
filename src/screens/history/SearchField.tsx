import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../theme/tokens';

interface SearchFieldProps {
  isBusy: boolean;
  onChangeQuery(query: string): void;
}

/** The field is uncontrolled, because setting `value` disturbs Japanese input on iOS. */
export function SearchField({ isBusy, onChangeQuery }: SearchFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [hasText, setHasText] = useState(false);
  const { fontFamily, fontSize } = TEXT_STYLES.body;

  function changeQuery(query: string): void {
    setHasText(query !== '');
    onChangeQuery(query);
  }

  function clearQuery(): void {
    inputRef.current?.clear();
    changeQuery('');
  }

  return (
    <View className="flex-row items-center gap-2 rounded-button bg-sunken pl-3">
      {isBusy ? (
        <ActivityIndicator accessibilityLabel="Searching" color={colors.faint} />
      ) : (
        <Icon icon={Search} color="faint" size={20} />
      )}
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="Search"
        autoCapitalize="none"
        className="min-h-touch min-w-0 flex-1 p-0"
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE.content}
        onChangeText={changeQuery}
        placeholder="Search"
        placeholderTextColor={colors.faint}
        style={{ fontFamily, fontSize, color: colors.ink }}
      />
      {hasText && <IconButton icon={CircleX} label="Clear search" color="faint" onPress={clearQuery} />}
    </View>
  );
}
