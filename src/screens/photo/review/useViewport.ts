import { useCallback, useEffect, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { BlockBox } from '../geometry/blockBoxes';
import {
  fitViewport,
  focusViewport,
  panViewport,
  toImagePosition,
  zoomViewport,
  type Position,
  type Viewport,
  type ViewportBounds,
} from '../geometry/viewport';

const ANIMATION_DURATION_MS = 220;
const BUTTON_ZOOM_FACTOR = 2.5;
/** A smaller zoom factor counts as not zoomed. */
const MIN_VISIBLE_ZOOM_FACTOR = 1.05;

/** Receives a tap's position in image pixels and the points per pixel at that time. */
export type PhotoTapHandler = (imagePosition: Position, scale: number) => void;

interface ViewportControls {
  viewport: SharedValue<Viewport>;
  /** The scale at the end of the last gesture or animation; React does not render during them. */
  settledScale: number;
  isZoomed: boolean;
  gesture: ComposedGesture;
  toggleZoom(): void;
}

/** Pinch, pan and tap on a photo. It shows `focusedBox`, or the whole photo, whenever that or `bounds` changes. */
export function useViewport(
  bounds: ViewportBounds,
  focusedBox: BlockBox | undefined,
  onTap: PhotoTapHandler,
): ViewportControls {
  const fittedViewport = fitViewport(bounds);
  const viewport = useSharedValue(fittedViewport);
  const [settledScale, setSettledScale] = useState(fittedViewport.scale);
  const isZoomed = settledScale > fittedViewport.scale * MIN_VISIBLE_ZOOM_FACTOR;

  const animateViewport = useCallback(
    (target: Viewport) => {
      viewport.set(withTiming(target, { duration: ANIMATION_DURATION_MS }));
      setSettledScale(target.scale);
    },
    [viewport],
  );

  useEffect(() => {
    animateViewport(focusedBox ? focusViewport(focusedBox.center, focusedBox, bounds) : fitViewport(bounds));
  }, [animateViewport, bounds, focusedBox]);

  function toggleZoom(): void {
    const viewCenter = { x: bounds.view.width / 2, y: bounds.view.height / 2 };
    animateViewport(
      isZoomed ? fittedViewport : zoomViewport(fittedViewport, BUTTON_ZOOM_FACTOR, viewCenter, bounds),
    );
  }

  const pinchGesture = usePinchGesture({
    testID: 'photo-pinch',
    onUpdate: event => {
      viewport.set(
        zoomViewport(viewport.get(), event.scaleChange, { x: event.focalX, y: event.focalY }, bounds),
      );
    },
    onDeactivate: () => {
      scheduleOnRN(setSettledScale, viewport.get().scale);
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: event => {
      viewport.set(panViewport(viewport.get(), { x: event.changeX, y: event.changeY }, bounds));
    },
  });
  const tapGesture = useTapGesture({
    testID: 'photo-tap',
    onActivate: event => {
      scheduleOnRN(onTap, toImagePosition(event, viewport.get()), viewport.get().scale);
    },
  });
  const gesture = useCompetingGestures(useSimultaneousGestures(pinchGesture, panGesture), tapGesture);

  return { viewport, settledScale, isZoomed, gesture, toggleZoom };
}
