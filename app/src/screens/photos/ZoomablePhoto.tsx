import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { duration } from '../../theme/tokens';
import { FullPhoto } from './FullPhoto';
import { clampZoom, type Dimensions, NO_ZOOM, scaleZoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

interface ZoomablePhotoProps {
  url: string;
  label: string;
  viewport: Dimensions;
  isPrivate?: boolean;
  /** While true, a drag moves the photo instead of the pager. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomablePhoto({
  url,
  label,
  viewport,
  isPrivate,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps) {
  const [photo, setPhoto] = useState(viewport);
  const zoom = useSharedValue(NO_ZOOM);

  const pinchGesture = usePinchGesture({
    onActivate: () => scheduleOnRN(onZoomChange, true),
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const scaledZoom = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport);
      zoom.set(clampZoom(scaledZoom, photo, viewport));
    },
    onDeactivate: () => scheduleOnRN(onZoomChange, zoom.get().scale > 1),
  });
  const panGesture = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, photo, viewport));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const nextZoom = isZoomed
        ? NO_ZOOM
        : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport);
      zoom.set(
        withTiming({ ...clampZoom(nextZoom, photo, viewport) }, { duration: duration.medium }),
      );
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.viewport, viewport]}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <FullPhoto url={url} label={label} isPrivate={isPrivate} onLoad={setPhoto} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' } });
