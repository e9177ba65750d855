import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';

/** A labelled, wrapping row of radio buttons. */
export function ChoiceGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="gap-1.5">
      <AppText variant="captionStrong" tone="soft" aria-hidden>
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {children}
      </View>
    </View>
  );
}
