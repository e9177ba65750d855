import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The rows that a field offers while one types. */
export function Suggestions({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View role="group" aria-label={label} className="rounded-md border border-divider px-3 py-1">
      {children}
    </View>
  );
}
