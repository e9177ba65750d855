import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { SHADOWS } from '@/lib/theme';

/** The look of the pin that can be dragged. Its tip, at the bottom, marks the spot. */
export function DraggableCup(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('map.draggablePin')} className="items-center">
      <View
        className="size-12 items-center justify-center rounded-full border-[3px] border-white bg-action"
        style={SHADOWS.float}
      >
        <Icon name="coffee" tone="inverse" />
      </View>
      <View className="h-3 w-[3px] rounded-b-full bg-action" />
    </View>
  );
}
