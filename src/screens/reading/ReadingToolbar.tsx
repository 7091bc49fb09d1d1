import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Languages from 'lucide-react-native/icons/languages';
import Square from 'lucide-react-native/icons/square';
import Star from 'lucide-react-native/icons/star';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useEdgeToEdgeStyle } from '../../components/useEdgeToEdgeStyle';
import { MAX_FONT_SCALE } from '../../theme/tokens';

/** Excludes the bottom inset. */
export const TOOLBAR_HEIGHT = 60;

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  isActive?: boolean;
  isExpanded?: boolean;
  isStarred?: boolean;
  disabled?: boolean;
}

function ToolbarButton({
  icon,
  label,
  onPress,
  isActive = false,
  isExpanded,
  isStarred = false,
  disabled,
}: ToolbarButtonProps): ReactElement {
  const color = isActive || isExpanded ? 'accent' : 'muted';
  return (
    <Touchable
      aria-label={isStarred ? `Remove ${label}` : label}
      aria-expanded={isExpanded}
      className="flex-1 items-center justify-center gap-0.5"
      disabled={disabled}
      onPress={onPress}
    >
      <Icon icon={icon} color={isStarred ? 'star' : color} isFilled={isStarred} />
      <Typography
        variant="footnote"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        numberOfLines={1}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

interface ReadingToolbarProps {
  canTranslate: boolean;
  isTranslationOpen: boolean;
  isSpeaking: boolean;
  isFavorite: boolean;
  onToggleTranslation(): void;
  onToggleSpeech(): void;
  onToggleFavorite(): void;
  onCopy(): void;
}

export function ReadingToolbar(props: ReadingToolbarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  return (
    <View
      className="border-t border-hairline bg-raised"
      style={[edgeToEdgeStyle, { paddingBottom: insets.bottom }]}
    >
      <Column className="flex-row" style={{ height: TOOLBAR_HEIGHT }}>
        <ToolbarButton
          icon={Languages}
          label="Translate"
          isExpanded={props.isTranslationOpen}
          disabled={!props.canTranslate}
          onPress={props.onToggleTranslation}
        />
        <ToolbarButton
          icon={props.isSpeaking ? Square : Volume2}
          label={props.isSpeaking ? 'Stop' : 'Speak'}
          isActive={props.isSpeaking}
          onPress={props.onToggleSpeech}
        />
        <ToolbarButton
          icon={Star}
          label="Favorite"
          isStarred={props.isFavorite}
          onPress={props.onToggleFavorite}
        />
        <ToolbarButton icon={Copy} label="Copy" onPress={props.onCopy} />
      </Column>
    </View>
  );
}
