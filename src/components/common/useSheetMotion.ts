import { useEffect, useEffectEvent, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MODAL_DISMISSAL_MS, OPENING_ANIMATION } from './Overlay';

const CLOSING_MS = 180;
// A drag closes the sheet past this ratio of its height, or at this many points a second.
const CLOSING_DRAG_RATIO = 0.3;
const CLOSING_VELOCITY = 800;

type Callback = () => void;

/** Slides a sheet in and out, and lets it be dragged down. Calls `onClose` once it is off screen. */
export const useSheetMotion = (onClose: Callback) => {
  const progress = useSharedValue(0);
  const height = useSharedValue(useWindowDimensions().height);
  const prefersReducedMotion = useReducedMotion();
  const [closing, setClosing] = useState<{ onClosed?: Callback } | null>(null);
  const [closeCount, setCloseCount] = useState(0);

  const finishClosing = (onClosed?: Callback) => {
    onClose();
    if (onClosed && MODAL_DISMISSAL_MS > 0) {
      setTimeout(onClosed, MODAL_DISMISSAL_MS);
    } else {
      onClosed?.();
    }
    setClosing(null);
    setCloseCount(count => count + 1);
  };

  // The sheet returns if `onClose` left it mounted, for example to ask about unsaved text.
  useEffect(() => {
    if (closeCount > 0) {
      progress.set(withTiming(1, OPENING_ANIMATION));
    }
  }, [closeCount, progress]);

  const close = (onClosed?: Callback) => {
    if (prefersReducedMotion) {
      finishClosing(onClosed);
    } else if (!closing) {
      setClosing({ onClosed });
      progress.set(withTiming(0, { duration: CLOSING_MS }));
    }
  };

  const handleSlideEnd = useEffectEvent(finishClosing);
  useEffect(() => {
    if (closing) {
      const timer = setTimeout(
        () => handleSlideEnd(closing.onClosed),
        CLOSING_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [closing]);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      progress.set(1 - Math.max(translationY, 0) / height.get());
    },
    onDeactivate: ({ velocityY, canceled }) => {
      'worklet';
      const isFarEnough = progress.get() < 1 - CLOSING_DRAG_RATIO;
      if (!canceled && (isFarEnough || velocityY > CLOSING_VELOCITY)) {
        scheduleOnRN(close);
      } else {
        progress.set(withTiming(1));
      }
    },
  });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height.get() }],
  }));

  return {
    progress,
    slideStyle,
    dragGesture,
    close,
    isClosing: closing !== null,
    handleLayout: (event: LayoutChangeEvent) =>
      height.set(event.nativeEvent.layout.height),
  };
};
