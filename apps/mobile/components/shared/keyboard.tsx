import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView } from 'react-native';

/** Whether a phone's keyboard is on screen. Only iOS tells of it before it moves. */
export function useIsKeyboardUp(): boolean {
  const [isUp, setUp] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardWillShow', () => setUp(true)),
      Keyboard.addListener('keyboardDidShow', () => setUp(true)),
      Keyboard.addListener('keyboardWillHide', () => setUp(false)),
      Keyboard.addListener('keyboardDidHide', () => setUp(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isUp;
}

/** Fills the window down to the keyboard. An edge-to-edge window does not shrink by itself. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  return (
    // Left enabled, it takes Android's system bars for a keyboard once the real one has gone.
    <KeyboardAvoidingView behavior="padding" enabled={useIsKeyboardUp()} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
