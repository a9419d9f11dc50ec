import { useEffect, useRef, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { sizes } from '../lib/design/tokens';

const SLIDE_DURATION_MS = 180;
const DISMISS_DISTANCE = 80;

function slideToRest(translateY) {
  const useNativeDriver = Platform.OS !== 'web';
  Animated.timing(translateY, { toValue: 0, duration: SLIDE_DURATION_MS, useNativeDriver }).start();
}

/** Slides a sheet in. Dragging the view that has `dragHandlers` down calls `onDismiss`, which may keep the sheet open. */
export function useSheetMotion(onDismiss) {
  const [translateY] = useState(() => new Animated.Value(sizes.sheetSlide));
  const startYRef = useRef(0);
  const getDistance = ({ nativeEvent }) => Math.max(nativeEvent.pageY - startYRef.current, 0);

  useEffect(() => {
    slideToRest(translateY);
    return () => translateY.stopAnimation();
  }, [translateY]);

  const dragHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => {
      startYRef.current = nativeEvent.pageY;
    },
    onResponderMove: (event) => translateY.setValue(getDistance(event)),
    onResponderTerminationRequest: () => false,
    onResponderTerminate: () => slideToRest(translateY),
    onResponderRelease(event) {
      slideToRest(translateY);
      if (getDistance(event) > DISMISS_DISTANCE) onDismiss();
    },
  };
  return { translateY, dragHandlers };
}
