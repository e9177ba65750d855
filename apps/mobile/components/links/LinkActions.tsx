import type { NewPointLink } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { secretUrl } from '@/lib/code-links';
import { dateText } from '@/lib/dates';
import { shareText } from '@/components/sharing/share-text';
import { useWrite } from '@/lib/write';

interface LinkActionsProps {
  link: NewPointLink;
  /** What the link holds, in words for whoever gets it. */
  message: string;
  isMain?: boolean;
  /** Offers to print it, as for a stamp card that is handed in. */
  onPaper?: { venueName: string; amount: number };
}

export function LinkActions({
  link,
  message,
  isMain = false,
  onPaper,
}: LinkActionsProps): ReactNode {
  const { t } = useTranslation();
  const url = secretUrl('link', link.code);
  const terms = t('points.links.terms', { date: dateText(link.expiresAt) });
  const print = useWrite({
    send: async ({ venueName, amount }: NonNullable<typeof onPaper>) => {
      const [{ drawPoster }, { printDrawing }] = await Promise.all([
        import('@/lib/poster/poster'),
        import('@/lib/poster/print'),
      ]);
      const content = {
        kicker: t('points.links.paper.kicker'),
        name: venueName,
        earning: t('common.points', { count: amount }),
        reward: null,
        call: t('points.links.paper.call'),
        link: url,
        footer: terms,
      };
      await printDrawing(drawPoster(content, 'a4'), t('points.links.paper.file'));
    },
  });
  return (
    <View className="flex-row flex-wrap items-end gap-2">
      <Button
        compact={!isMain}
        variant={isMain ? 'primary' : 'tonal'}
        className="grow"
        icon="share-2"
        label={t('points.links.share')}
        onPress={() => void shareText(`${message} ${terms}\n\n${url}`, t('points.code.copied'))}
      />
      {onPaper && (
        <SubmitButton
          compact
          variant="tonal"
          className="grow"
          icon="printer"
          write={print}
          label={t('points.links.print')}
          onPress={() => print.run(onPaper)}
        />
      )}
    </View>
  );
}
