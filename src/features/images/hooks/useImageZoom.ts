import {useRef, useState} from 'react';
import type {GestureResponderEvent, ViewProps} from 'react-native';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {
  applyTouchMove,
  IDENTITY_TRANSFORM,
  type TouchPoint,
  type ZoomTransform,
} from '../data/zoomTransform';

export interface ImageZoom {
  transform: SharedValue<ZoomTransform>;
  isZoomed: boolean;
  /** The one-finger and screen reader alternative to pinching. */
  toggle(): void;
  viewportProps: ViewProps;
}

const TOGGLED_SCALE = 2.5;

function getTouchPoints({nativeEvent}: GestureResponderEvent): TouchPoint[] {
  return nativeEvent.touches.map(touch => ({x: touch.pageX, y: touch.pageY}));
}

/** Pinch to zoom and drag to pan. React Native's `ScrollView` zooms only on iOS. */
export function useImageZoom(): ImageZoom {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const [isZoomed, setIsZoomed] = useState(false);
  const viewport = useRef({width: 0, height: 0});
  const gesture = useRef({transform: IDENTITY_TRANSFORM, touches: [] as TouchPoint[]});

  function setTransform(nextTransform: ZoomTransform): void {
    gesture.current.transform = nextTransform;
    transform.set(nextTransform);
    setIsZoomed(nextTransform.scale > 1);
  }

  function recordTouches(event: GestureResponderEvent): void {
    gesture.current.touches = getTouchPoints(event);
  }

  function followTouches(event: GestureResponderEvent): void {
    const {transform: current, touches} = gesture.current;
    setTransform(applyTouchMove(current, touches, getTouchPoints(event), viewport.current));
    recordTouches(event);
  }

  return {
    transform,
    isZoomed,
    toggle: () => setTransform({...IDENTITY_TRANSFORM, scale: isZoomed ? 1 : TOGGLED_SCALE}),
    viewportProps: {
      onLayout: event => (viewport.current = event.nativeEvent.layout),
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderStart: recordTouches,
      onResponderEnd: recordTouches,
      onResponderMove: followTouches,
    },
  };
}
