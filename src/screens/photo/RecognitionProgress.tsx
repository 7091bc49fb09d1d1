import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { ProgressLabel } from '../../components/ProgressLabel';
import { useEdgeToEdgeStyle } from '../../components/useEdgeToEdgeStyle';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII } from '../../theme/tokens';
import { ButtonBar } from './ButtonBar';
import { CornerBrackets } from './CornerBrackets';
import { PhotoPreview } from './PhotoPreview';
import { useLayoutSize } from './useLayoutSize';

const SCAN_DURATION_MS = 1600;
const REPEAT_FOREVER = -1;

function ScanLine({ distance }: { distance: number }): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: SCAN_DURATION_MS }), REPEAT_FOREVER, true));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: progress.get() * distance }] }));
  const colorStyle = { backgroundColor: colors.accent, boxShadow: `0 0 14px 2px ${colors.accent}` };
  return <Animated.View style={[styles.scanLine, colorStyle, animatedStyle]} />;
}

interface RecognitionProgressProps {
  imageUri: string;
  onCancel(): void;
}

export function RecognitionProgress({ imageUri, onCancel }: RecognitionProgressProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  return (
    <>
      <View className="mx-gutter mb-gutter mt-3 flex-1" onLayout={handleLayout}>
        <View className="m-2 flex-1">
          <PhotoPreview uri={imageUri} />
        </View>
        <CornerBrackets radius={RADII.button} />
        {size !== null && !isMotionReduced && <ScanLine distance={size.height} />}
      </View>
      <View className="bg-raised" style={edgeToEdgeStyle}>
        {/* Cancel is on the left, where a double tap on the previous step's main button misses it. */}
        <ButtonBar>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
          <ProgressLabel label="Reading photo…" className="grow justify-center" />
        </ButtonBar>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scanLine: { position: 'absolute', top: 0, left: 0, right: 0, height: 2 },
});
