// React Native's own keyboard events miss a sheet: from Android 12, those of a Modal stay in its window.
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

export function useIsKeyboardUp(): boolean {
  return useKeyboardState(({ isVisible }) => isVisible);
}

/** Fills the window down to the keyboard. An edge-to-edge window does not shrink by itself. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
