import { clamp } from 'react-native-reanimated';

export interface Dimensions {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** The scale of a photo, and the offset of its center from the center of the viewport. */
interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;

/** Multiplies the scale by `factor`, keeping the pixel under the viewport's `focus` stationary. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, viewport: Dimensions): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  return {
    scale,
    x: zoom.x - (focus.x - viewport.width / 2 - zoom.x) * growth,
    y: zoom.y - (focus.y - viewport.height / 2 - zoom.y) * growth,
  };
}

/** Limits the offset to how far `photo`, which fits `viewport` at scale 1, overflows it. */
export function clampZoom({ scale, x, y }: Zoom, photo: Dimensions, viewport: Dimensions): Zoom {
  'worklet';
  const totalScale = scale * Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max(0, (photo.width * totalScale - viewport.width) / 2);
  const maxY = Math.max(0, (photo.height * totalScale - viewport.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}
