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

/** A pinch magnifies the overlay until it ends. Beyond this factor the labels would cover the text. */
const MAX_LABEL_MAGNIFICATION = 1.5;

interface ZoomablePhotoProps {
  image: PhotoImage;
  view: Size;
  focusedBox: BlockBox | undefined;
  onTap: PhotoTapHandler;
  /** Both return content positioned in points on a photo of `scale` points per pixel. */
  renderOutlines(scale: number): ReactNode;
  renderLabels(scale: number): ReactNode;
}

export function ZoomablePhoto({
  image,
  view,
  focusedBox,
  onTap,
  renderOutlines,
  renderLabels,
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
  const labelVisibility = useAnimatedStyle(() => ({
    opacity: viewport.get().scale > settledScale * MAX_LABEL_MAGNIFICATION ? 0 : 1,
  }));

  return (
    <View style={view}>
      <GestureDetector gesture={gesture}>
        <View className="flex-1 overflow-hidden" collapsable={false}>
          <Animated.View style={[styles.layer, photoSize, photoTransform]} testID="zoomable-photo">
            <PhotoPreview uri={image.uri} isFullResolution />
            <View aria-hidden style={[styles.layer, overlayStyle]}>
              {renderOutlines(settledScale)}
              <Animated.View style={[StyleSheet.absoluteFill, labelVisibility]}>
                {renderLabels(settledScale)}
              </Animated.View>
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
