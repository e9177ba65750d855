import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';

interface ChoiceGroupProps {
  label: string;
  /** `group` is for plain buttons. */
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

/** A labelled, wrapping row of radio buttons or shortcuts. */
export function ChoiceGroup({ label, role = 'radiogroup', children }: ChoiceGroupProps): ReactNode {
  return (
    <View className="gap-1.5">
      <AppText variant="captionStrong" tone="soft" aria-hidden>
        {label}
      </AppText>
      <View role={role} aria-label={label} className="flex-row flex-wrap gap-2">
        {children}
      </View>
    </View>
  );
}
