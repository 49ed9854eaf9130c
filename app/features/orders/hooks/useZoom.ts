import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampOffset, scaleOffset, type Size } from '../zoomGeometry';

const MAX_SCALE = 4;
const TOGGLED_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface Options {
  content: Size;
  viewport: Size;
  /** Called with 1 for the next photo and -1 for the previous one, only while zoomed out. */
  onSwipe: (step: number) => void;
}

interface Zoom {
  /** Attach it to the viewport. */
  gesture: ComposedGesture;
  contentStyle: AnimatedStyle<ViewStyle>;
  /** Zooms in or out at the center, for those who cannot pinch. */
  toggleZoom: () => void;
}

interface Transform {
  scale: number;
  x: number;
  y: number;
}

/** Pinch, double-tap and pan for content that is centered in a viewport. */
export function useZoom({ content, viewport, onSwipe }: Options): Zoom {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const clampTransform = ({ scale, x, y }: Transform) => {
    'worklet';
    return {
      scale,
      x: clampOffset(x, content.width * scale, viewport.width),
      y: clampOffset(y, content.height * scale, viewport.height),
    };
  };

  const getZoomedTransform = (
    newScale: number,
    focalX: number,
    focalY: number,
  ) => {
    'worklet';
    const { scale, x, y } = transform.get();
    return clampTransform({
      scale: newScale,
      x: scaleOffset(x, focalX - viewport.width / 2, newScale / scale),
      y: scaleOffset(y, focalY - viewport.height / 2, newScale / scale),
    });
  };

  const toggleZoomAt = (focalX: number, focalY: number) => {
    'worklet';
    const newScale = transform.get().scale > 1 ? 1 : TOGGLED_SCALE;
    transform.set(withTiming(getZoomedTransform(newScale, focalX, focalY)));
  };

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const newScale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(getZoomedTransform(newScale, focalX, focalY));
    });

  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }));
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (
        isCompleted &&
        transform.get().scale === 1 &&
        Math.abs(translationX) >= MIN_SWIPE_DISTANCE
      ) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => toggleZoomAt(x, y));

  const contentStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Race(pinch, pan, doubleTap),
    contentStyle,
    toggleZoom: () => toggleZoomAt(viewport.width / 2, viewport.height / 2),
  };
}
