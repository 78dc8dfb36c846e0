import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext';

const TOUCH_SLOP = 10;
const DISMISS_WIDTH_FRACTION = 0.3;
/** In dp per millisecond. */
const DISMISS_VELOCITY = 0.5;

interface SwipeToDismissProps {
  onDismiss: () => void;
  children: ReactNode;
}

/** The back gesture of Wear OS: the screen follows a swipe to the right that starts anywhere. */
export function SwipeToDismiss({ onDismiss, children }: SwipeToDismissProps): ReactElement {
  const { width, shape } = useServices().screen;
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const { panHandlers } = useMemo(() => {
    function restoreScreen(): void {
      setIsSwiping(false);
      Animated.timing(translateX, { toValue: 0, duration: 120, useNativeDriver: true }).start();
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        dx > TOUCH_SLOP && dx > 2 * Math.abs(dy),
      onPanResponderGrant: () => setIsSwiping(true),
      onPanResponderMove: (_event, { dx }) => translateX.setValue(Math.max(dx, 0)),
      onPanResponderRelease(_event, { dx, vx }) {
        restoreScreen();
        if (dx > width * DISMISS_WIDTH_FRACTION || vx > DISMISS_VELOCITY) onDismiss();
      },
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: restoreScreen,
    });
  }, [onDismiss, translateX, width]);

  const swipingStyle = [styles.swiping, shape === 'round' && { borderRadius: width / 2 }];
  return (
    <View style={styles.fill} {...panHandlers}>
      <Animated.View
        style={[styles.fill, isSwiping && swipingStyle, { transform: [{ translateX }] }]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  swiping: { overflow: 'hidden', pointerEvents: 'box-only' },
});
