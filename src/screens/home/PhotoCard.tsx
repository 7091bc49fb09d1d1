import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { SHADOWS } from '../../theme/tokens';

const DESCRIPTION = 'Signs, menus, manga and book pages';

/** The button is the card's background, so that its accessible name need not repeat the description. */
export function PhotoCard({ onPress }: { onPress(): void }): ReactElement {
  return (
    <View>
      <Touchable
        aria-label="Photo"
        accessibilityHint={DESCRIPTION}
        className="rounded-card bg-accent"
        onPress={onPress}
        style={[StyleSheet.absoluteFill, { boxShadow: SHADOWS.card }]}
      />
      <View aria-hidden className="flex-row items-center gap-3 p-gutter" style={styles.content}>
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { pointerEvents: 'none' } });
