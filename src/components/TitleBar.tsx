import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE } from '../theme/tokens';
import { IconButton, type IconButtonProps } from './IconButton';
import { Typography } from './Typography';
import { useEdgeToEdgeStyle } from './useEdgeToEdgeStyle';

interface TitleBarProps {
  title: string;
  onBack(): void;
  actions?: Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'disabled'>[];
  /** Omits the bar's background, for screens that are dark in both schemes. */
  isTransparent?: boolean;
}

export function TitleBar({
  title,
  onBack,
  actions = [],
  isTransparent = false,
}: TitleBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  return (
    <View
      className={isTransparent ? 'bg-ground' : 'bg-titleBar'}
      style={[edgeToEdgeStyle, { paddingTop: insets.top }]}
      testID="title-bar"
    >
      <View className="min-h-row flex-row items-center gap-1 px-2.5">
        <IconButton icon={ArrowLeft} label="Back" color="onTitleBar" onPress={onBack} />
        <Typography
          role="heading"
          variant="title"
          color="onTitleBar"
          className="flex-1"
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          numberOfLines={1}
        >
          {title}
        </Typography>
        {actions.map(action => (
          <IconButton key={action.label} color="onTitleBar" {...action} />
        ))}
      </View>
    </View>
  );
}
