import type { NewPointLink } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { secretUrl } from '@/lib/code-links';
import { dateText } from '@/lib/dates';
import { shareText } from '@/lib/share';

interface LinkActionsProps {
  link: NewPointLink;
  /** What the link holds, in words for whoever gets it. */
  message: string;
  isMain?: boolean;
}

export function LinkActions({ link, message, isMain = false }: LinkActionsProps): ReactNode {
  const { t } = useTranslation();
  const url = secretUrl('link', link.code);
  const terms = t('points.links.terms', { date: dateText(link.expiresAt) });
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        compact={!isMain}
        variant={isMain ? 'primary' : 'tonal'}
        className="grow"
        icon="share-2"
        label={t('points.links.share')}
        onPress={() => void shareText(`${message} ${terms}\n\n${url}`, t('points.code.copied'))}
      />
    </View>
  );
}
