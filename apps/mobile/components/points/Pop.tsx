import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

const SPRING = { toValue: 1, friction: 5, tension: 160, useNativeDriver: Platform.OS !== 'web' };

/** Springs into place when mounted, unless the person has asked for less motion. */
export function Pop({
  isStill = false,
  children,
}: {
  isStill?: boolean;
  children: ReactNode;
}): ReactNode {
  const [scale] = useState(() => new Animated.Value(isStill ? 1 : 0.88));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      isReduced ? scale.setValue(1) : Animated.spring(scale, SPRING).start(),
    );
  }, [scale]);
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
