import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { ImageRegion } from '../../../services/photos';
import type { PhotoImage } from '../../../services/recognizer';
import { CornerBrackets } from '../CornerBrackets';
import { dragCropRegion, findCropHandle, type CropHandle } from '../geometry/cropRegion';
import { getFitScale, toImagePosition, type Position, type Size } from '../geometry/viewport';
import { PhotoPreview } from '../PhotoPreview';

// In points.
/** Keeps the handles clear of the system's back gesture at the screen edges. */
const MARGIN = 28;
const HANDLE_TOUCH_RADIUS = 28;
const MIN_FRAME_LENGTH = 48;

interface DragStart {
  handle: CropHandle;
  region: ImageRegion;
  position: Position;
}

interface CropFrameProps {
  image: PhotoImage;
  /** In image pixels. Drags update it on the UI thread. */
  region: SharedValue<ImageRegion>;
  view: Size;
}

export function CropFrame({ image, region, view }: CropFrameProps): ReactElement {
  const scale = getFitScale(image, { width: view.width - 2 * MARGIN, height: view.height - 2 * MARGIN });
  const photoSize = { width: image.width * scale, height: image.height * scale };
  const viewport = { scale, x: (view.width - photoSize.width) / 2, y: (view.height - photoSize.height) / 2 };
  const dragStart = useSharedValue<DragStart | null>(null);

  const panGesture = usePanGesture({
    testID: 'crop-pan',
    minDistance: 0,
    maxPointers: 1,
    onBegin: event => {
      const position = toImagePosition(event, viewport);
      const handle = findCropHandle(region.get(), position, HANDLE_TOUCH_RADIUS / scale);
      dragStart.set(handle === null ? null : { handle, position, region: region.get() });
    },
    onUpdate: event => {
      const start = dragStart.get();
      if (start !== null) {
        const position = toImagePosition(event, viewport);
        const translation = { x: position.x - start.position.x, y: position.y - start.position.y };
        region.set(dragCropRegion(start.region, start.handle, translation, image, MIN_FRAME_LENGTH / scale));
      }
    },
  });

  const frameStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = region.get();
    return { left: x * scale, top: y * scale, width: width * scale, height: height * scale };
  });
  // The frame clips a second, undimmed copy of the photo, which this offset keeps aligned with the first.
  const undimmedPhotoStyle = useAnimatedStyle(() => ({
    left: -region.get().x * scale,
    top: -region.get().y * scale,
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <View className="flex-1 items-center justify-center" collapsable={false}>
        <View style={photoSize}>
          <PhotoPreview uri={image.uri} />
          <View className="absolute inset-0 bg-scrim" />
          <Animated.View aria-hidden style={[styles.positioned, frameStyle]} testID="crop-frame">
            <View className="absolute inset-0 overflow-hidden">
              <Animated.View style={[styles.positioned, photoSize, undimmedPhotoStyle]}>
                <PhotoPreview uri={image.uri} />
              </Animated.View>
            </View>
            <View className="absolute inset-x-1/3 inset-y-0 border-x border-ink opacity-40" />
            <View className="absolute inset-x-0 inset-y-1/3 border-y border-ink opacity-40" />
            <View className="absolute inset-0 border border-accent" />
            <CornerBrackets radius={2} />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ positioned: { position: 'absolute' } });
