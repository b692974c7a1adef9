import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useState,
} from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { getDirectionProps } from '../../i18n/direction';

const DOUBLE_TAP_TIMEOUT_MS = 400;
// Less than the distance between the centres of two adjacent controls.
const DOUBLE_TAP_RADIUS = 28;

interface Point {
  x: number;
  y: number;
}

const LastTapContext = createContext<Point | null>(null);
const SetLastTapContext = createContext<(point: Point) => void>(() => {});

/** Covers the point of the last tap. Every native window needs one: the app's, and each modal's. */
export const TapBlocker = () => {
  const lastTap = useContext(LastTapContext);
  return (
    lastTap && (
      <View {...getDirectionProps('ltr', styles.layer)}>
        <View
          collapsable={false}
          style={[styles.blocker, { left: lastTap.x, top: lastTap.y }]}
        />
      </View>
    )
  );
};

/**
 * Absorbs the second tap of a double tap, which would otherwise press whatever the first tap
 * revealed. Taps elsewhere on the screen are not delayed.
 */
export const DoubleTapGuard = ({ children }: PropsWithChildren) => {
  const [lastTap, setLastTap] = useState<Point | null>(null);

  // The timeout starts after the commit, so a slow render does not shorten it.
  useEffect(() => {
    if (lastTap) {
      const timer = setTimeout(() => setLastTap(null), DOUBLE_TAP_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [lastTap]);

  return (
    <SetLastTapContext value={setLastTap}>
      <LastTapContext value={lastTap}>
        {children}
        <TapBlocker />
      </LastTapContext>
    </SetLastTapContext>
  );
};

/** Returns the function that reports a press to `DoubleTapGuard`. */
export const useRecordTap = () => {
  const setLastTap = useContext(SetLastTapContext);
  return (event?: GestureResponderEvent) => {
    // A press by keyboard or screen reader has no position.
    if (event?.nativeEvent.pageX) {
      setLastTap({ x: event.nativeEvent.pageX, y: event.nativeEvent.pageY });
    }
  };
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  blocker: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_RADIUS,
    height: 2 * DOUBLE_TAP_RADIUS,
    margin: -DOUBLE_TAP_RADIUS,
  },
});
