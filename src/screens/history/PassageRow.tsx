import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Clipboard from 'lucide-react-native/icons/clipboard';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View, type PressableProps } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useHistoryWrite } from '../../lib/useStoreWrites';
import type { PassageSource, PassageSummary } from '../../store/types';
import type { Excerpt } from './search';

const SOURCE_ICONS: Record<PassageSource, LucideIcon> = { paste: Clipboard, typed: Keyboard, photo: Camera };

interface PassageRowProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'onLongPress'
> {
  summary: PassageSummary;
  dateLabel: string;
  /** Replaces the preview in a search result. */
  excerpt?: Excerpt;
  onPress(): void;
}

export function PassageRow({
  summary,
  dateLabel,
  excerpt,
  ...touchableProps
}: PassageRowProps): ReactElement {
  const writeHistory = useHistoryWrite();
  const { id, isFavorite, preview, source } = summary;
  return (
    <View testID="passage-row" className="flex-row items-center border-b border-hairline bg-ground pr-2.5">
      <Touchable className="min-h-row flex-1 gap-1 py-3 pl-gutter pr-1" feedback="dim" {...touchableProps}>
        <Typography testID="passage-preview" accessibilityLanguage="ja">
          {excerpt ? (
            <>
              {excerpt.before}
              <Typography color="accent" className="bg-accentTint">
                {excerpt.match}
              </Typography>
              {excerpt.after}
            </>
          ) : (
            preview
          )}
        </Typography>
        <View className="flex-row items-center gap-1.5">
          <Icon icon={SOURCE_ICONS[source]} color="faint" size={14} />
          <Typography variant="footnote" color="faint" className="shrink">
            {dateLabel}
          </Typography>
        </View>
      </Touchable>
      <IconButton
        icon={Star}
        label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
        color={isFavorite ? 'star' : 'faint'}
        isFilled={isFavorite}
        onPress={() => writeHistory(store => store.setFavorite(id, !isFavorite))}
      />
    </View>
  );
}
