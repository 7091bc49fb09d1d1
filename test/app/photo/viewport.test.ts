import fc from 'fast-check';
import { getReviewLayout } from '../../../src/screens/photo/geometry/reviewLayout';
import {
  fitViewport,
  focusViewport,
  panViewport,
  toImagePosition,
  zoomViewport,
} from '../../../src/screens/photo/geometry/viewport';

const BOUNDS = { image: { width: 2000, height: 1000 }, view: { width: 400, height: 400 } };
const VIEW_CENTER = { x: 200, y: 200 };

describe('viewport', () => {
  test('fits and centers the whole image', () => {
    expect(fitViewport(BOUNDS)).toEqual({ scale: 0.2, x: 0, y: 100 });
  });

  test('keeps the pixel under the focal position while zooming', () => {
    const focalPosition = { x: 300, y: 220 };
    const zoomed = zoomViewport(fitViewport(BOUNDS), 4, focalPosition, BOUNDS);
    expect(toImagePosition(focalPosition, zoomed)).toEqual({ x: 1500, y: 600 });
  });

  test('does not zoom out beyond the whole image', () => {
    expect(zoomViewport(fitViewport(BOUNDS), 0.1, VIEW_CENTER, BOUNDS)).toEqual(fitViewport(BOUNDS));
  });

  test('zooms a large image up to one point per pixel', () => {
    expect(zoomViewport(fitViewport(BOUNDS), 100, VIEW_CENTER, BOUNDS).scale).toBe(1);
  });

  test('zooms an image that is smaller than the view', () => {
    const bounds = { ...BOUNDS, image: { width: 200, height: 200 } };
    expect(zoomViewport(fitViewport(bounds), 100, VIEW_CENTER, bounds).scale).toBe(8);
  });

  test('centers a focused region', () => {
    const viewport = focusViewport({ x: 1200, y: 400 }, { width: 680, height: 50 }, BOUNDS);
    expect(viewport.scale).toBeCloseTo(0.5);
    expect(toImagePosition(VIEW_CENTER, viewport)).toEqual({ x: 1200, y: 400 });
  });

  test('no sequence of gestures uncovers the sides of the view', () => {
    const coordinate = fc.integer({ min: -2000, max: 2000 });
    const gesture = fc.record({
      factor: fc.double({ min: 0.1, max: 10, noNaN: true }),
      x: coordinate,
      y: coordinate,
    });
    const property = fc.property(fc.array(gesture), gestures => {
      let viewport = fitViewport(BOUNDS);
      for (const { factor, ...position } of gestures) {
        viewport = panViewport(zoomViewport(viewport, factor, position, BOUNDS), position, BOUNDS);
      }
      expect(viewport.x).toBeLessThanOrEqual(0);
      expect(Math.round(viewport.x + BOUNDS.image.width * viewport.scale)).toBeGreaterThanOrEqual(
        BOUNDS.view.width,
      );
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('getReviewLayout', () => {
  const MIN_PANEL_HEIGHT = 230;
  const PORTRAIT = { width: 3000, height: 4000 };

  test('gives a landscape photo the full width', () => {
    const layout = getReviewLayout(
      { width: 4000, height: 3000 },
      { width: 400, height: 700 },
      MIN_PANEL_HEIGHT,
    );
    expect(layout).toMatchObject({ isSideBySide: false, photoView: { width: 400, height: 300 } });
  });

  test('limits a portrait photo to about half the height', () => {
    expect(getReviewLayout(PORTRAIT, { width: 400, height: 700 }, MIN_PANEL_HEIGHT).photoView?.height).toBe(
      364,
    );
  });

  test('shrinks the photo above the keyboard', () => {
    expect(getReviewLayout(PORTRAIT, { width: 390, height: 400 }, MIN_PANEL_HEIGHT).photoView?.height).toBe(
      170,
    );
  });

  test('hides the photo above the keyboard of a small phone', () => {
    expect(getReviewLayout(PORTRAIT, { width: 320, height: 240 }, MIN_PANEL_HEIGHT)).toMatchObject({
      isSideBySide: false,
      photoView: null,
    });
  });

  test('puts the photo beside the text in a wide window', () => {
    const layout = getReviewLayout(PORTRAIT, { width: 1180, height: 740 }, MIN_PANEL_HEIGHT);
    expect(layout).toEqual({ isSideBySide: true, panelWidth: 590, photoView: { width: 590, height: 740 } });
  });
});
