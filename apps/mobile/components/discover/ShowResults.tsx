import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { numberText } from '@/lib/numbers';
import type { Discovery } from './use-discovery';

export interface SearchSheetProps {
  discovery: Discovery;
  onClose: () => void;
}

/** The foot of a sheet whose changes apply at once: a way to undo them, and how many places they leave. */
export function ShowResults({
  discovery: { counts },
  onClose,
  undo,
}: SearchSheetProps & { undo: { label: string; onPress: () => void } }): ReactNode {
  const { t } = useTranslation();

  function label(): string {
    if (!counts) return t('common.done');
    const { total: count, closest } = counts;
    if (count > 0) return t('discover.filters.show', { count, number: numberText(count) });
    return t(closest.length > 0 ? 'discover.filters.showClosest' : 'discover.filters.showNone');
  }

  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Button variant="plain" className="grow" {...undo} />
      <Button label={label()} className="shrink grow-[4]" onPress={onClose} />
    </View>
  );
}
