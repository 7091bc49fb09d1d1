import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { SHADOWS } from '../../theme/tokens';

const DESCRIPTION = 'Signs, menus, manga and book pages';

export function PhotoCard({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Touchable
      aria-label="Photo"
      accessibilityHint={DESCRIPTION}
      className="flex-row items-center gap-3 rounded-card bg-accent p-gutter"
      onPress={onPress}
      style={{ boxShadow: SHADOWS.card }}
    >
      <View className="flex-1 gap-0.5">
        <Typography variant="title" color="onAccent">
          Photo
        </Typography>
        <Typography variant="detail" color="onAccent">
          {DESCRIPTION}
        </Typography>
      </View>
      <View className="h-12 w-12 items-center justify-center rounded-full bg-onAccent">
        <Icon icon={Camera} color="accent" />
      </View>
    </Touchable>
  );
}
