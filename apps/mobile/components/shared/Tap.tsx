import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

export interface TapProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
}

/** The base of every control: a role, 44 px, a pressed look, and Space and Enter in a browser. */
export function Tap({ role = 'button', className = '', ...props }: TapProps): ReactNode {
  // react-native-web presses on Space only what has the role of a button.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) props.onPress?.();
  }

  return (
    <Pressable
      role={role}
      className={`min-h-11 min-w-11 active:opacity-70 web:outline-offset-2 web:outline-action ${className}`}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      {...props}
    />
  );
}
