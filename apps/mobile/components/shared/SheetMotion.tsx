import { useEffect, type ReactNode } from 'react';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DRAG_TO_CLOSE, RISE, RISE_MS, type SheetMotionProps } from './sheet-motion-props';

/** A Modal is a window of its own on Android, which gestures need a root in. */
export function SheetRoot({ children }: { children: ReactNode }): ReactNode {
  return <GestureHandlerRootView style={{ flex: 1 }}>{children}</GestureHandlerRootView>;
}

/** Raises the sheet, and lets its handle drag it down. The Modal claims React Native's own touches. */
export function SheetMotion({ style, handle, onDragAway, children }: SheetMotionProps): ReactNode {
  const drop = useSharedValue(RISE);
  useEffect(() => drop.set(withTiming(0, { duration: RISE_MS })), [drop]);
  const motion = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(6)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isReleased) => {
      drop.set(withTiming(0, { duration: RISE_MS }));
      if (isReleased && translationY > DRAG_TO_CLOSE) onDragAway();
    });

  return (
    <Animated.View style={[style, motion]}>
      {children(<GestureDetector gesture={drag}>{handle}</GestureDetector>)}
    </Animated.View>
  );
}
