import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { useAnnouncement } from '@/components/shared/use-announcement';
import type { IconName } from '@/lib/icon-name';
import { Pop } from '@/components/shared/Pop';

interface OutcomeProps {
  title: string;
  message: string;
  /** For an ending that is no success. A success has a green tick. */
  icon?: IconName;
}

/** How a transfer or a reward's code ended. */
export function Outcome({ title, message, icon }: OutcomeProps): ReactNode {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View role="status" className="items-center gap-2 py-8">
      <Pop>
        <View
          className={`mb-2 size-24 items-center justify-center rounded-full ${icon ? 'bg-surface' : 'bg-good-tint'}`}
        >
          <Icon name={icon ?? 'check'} size={44} tone={icon ? 'soft' : 'good'} />
        </View>
      </Pop>
      <AppText variant="title" level={2} className="max-w-full text-center">
        {title}
      </AppText>
      <AppText tone="muted" className="max-w-full text-center">
        {message}
      </AppText>
    </View>
  );
}
