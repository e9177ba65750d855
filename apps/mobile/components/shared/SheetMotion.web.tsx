// A browser animates by itself. Reanimated and its gestures would add 200 KB to a first visit.
import { useRef, useState, type PointerEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { DRAG_TO_CLOSE, type SheetMotionProps } from './sheet-motion-props';

export function SheetRoot({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function SheetMotion({ style, handle, onDragAway, children }: SheetMotionProps): ReactNode {
  const startY = useRef<number>(null);
  const [drop, setDrop] = useState(0);

  function follow({ clientY, pointerId, currentTarget, buttons }: PointerEvent): void {
    if (startY.current === null || buttons === 0 || clientY - startY.current < 6) return;
    currentTarget.setPointerCapture(pointerId);
    setDrop(clientY - startY.current);
  }

  function release({ type }: PointerEvent): void {
    startY.current = null;
    setDrop(0);
    if (type === 'pointerup' && drop > DRAG_TO_CLOSE) onDragAway();
  }

  return (
    <View
      className="motion-safe:animate-rise"
      style={[style, { transform: [{ translateY: drop }] }]}
    >
      {children(
        <div
          style={{ touchAction: 'none', userSelect: 'none' }}
          onPointerDown={({ clientY }) => (startY.current = clientY)}
          onPointerMove={follow}
          onPointerUp={release}
          onPointerCancel={release}
        >
          {handle}
        </div>,
      )}
    </View>
  );
}
