import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { PhotoImage } from '../../../services/recognizer';
import type { BlockBox } from '../geometry/blockBoxes';
import type { Size } from '../geometry/viewport';
import { PhotoPreview } from '../PhotoPreview';
import { useViewport, type PhotoTapHandler } from './useViewport';

interface ZoomablePhotoProps {
  image: PhotoImage;
  view: Size;
  focusedBox: BlockBox | undefined;
  onTap: PhotoTapHandler;
  /** Returns content positioned in points on a photo of `scale` points per pixel. */
  renderOverlay(scale: number): ReactNode;
}

export function ZoomablePhoto({
  image,
  view,
  focusedBox,
  onTap,
  renderOverlay,
}: ZoomablePhotoProps): ReactElement {
  const bounds = useMemo(() => ({ image, view }), [image, view]);
  const { viewport, settledScale, isZoomed, gesture, toggleZoom } = useViewport(bounds, focusedBox, onTap);

  // One point per pixel, because iOS decodes an image at no more than its layout size.
  const photoSize = { width: image.width, height: image.height };
  const photoTransform = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  // The overlay moves with the photo. Its inverse scale keeps lines and numbers sharp and of constant size.
  const overlayStyle = {
    width: image.width * settledScale,
    height: image.height * settledScale,
    transform: [{ scale: 1 / settledScale }],
  };

  return (
    <View style={view}>
      <GestureDetector gesture={gesture}>
        <View className="flex-1 overflow-hidden" collapsable={false}>
          <Animated.View style={[styles.layer, photoSize, photoTransform]} testID="zoomable-photo">
            <PhotoPreview uri={image.uri} isFullResolution />
            <View aria-hidden style={[styles.layer, overlayStyle]}>
              {renderOverlay(settledScale)}
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <Touchable
        aria-label={isZoomed ? 'Zoom out' : 'Zoom in'}
        className="absolute bottom-0 right-0 p-1.5"
        onPress={toggleZoom}
      >
        <View className="h-8 w-8 items-center justify-center rounded-full bg-scrim">
          <Icon icon={isZoomed ? ZoomOut : ZoomIn} size={18} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top', pointerEvents: 'none' },
});
