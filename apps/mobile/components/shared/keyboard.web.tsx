// A browser shrinks the page for its keyboard, as index.html asks it to.
import type { ReactNode } from 'react';
import { View } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';

export function useIsKeyboardUp(): boolean {
  return false;
}

export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-1">{children}</View>;
}
