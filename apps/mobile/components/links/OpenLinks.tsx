import type { OwnPointLink } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkPicture } from '@/components/points/CodePicture';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/Sheet';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { isRefusal } from '@/lib/api/api-error';
import { secretUrl } from '@/lib/code-links';
import { dateText, momentText } from '@/lib/dates';
import { useGiftCodes } from '@/stores/gift-codes';
import { useServerNow } from '@/stores/server-clock';
import { showToast } from '@/stores/toast';
import { LinkActions } from './LinkActions';
import { useCancelLink } from './use-cancel-link';

interface LinkSheetProps {
  link: OwnPointLink;
  isOpen: boolean;
  onClose: () => void;
}

function LinkSheet({ link, isOpen, onClose }: LinkSheetProps): ReactNode {
  const { t } = useTranslation();
  const words = { count: link.amount, venue: link.venueName };
  const summary = t('points.pointsAt', words);
  const known = useGiftCodes(({ links }) => links.find(({ id }) => id === link.id));
  const cancel = useCancelLink(() => {
    onClose();
    showToast({ message: t('points.links.cancelled', { summary }), icon: 'rotate-ccw' });
  });

  if (!isOpen && !cancel.isPending) {
    const wasTaken = isRefusal(cancel.error, 'code_used');
    return (
      <Sheet title={summary} onClose={onClose}>
        <Notice message={t(wasTaken ? 'points.links.taken' : 'points.links.noLongerOpen')} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={summary}
      isBusy={cancel.isPending}
      onClose={onClose}
      footer={
        <SubmitButton
          variant="plain"
          write={cancel}
          label={t('points.links.cancelThis')}
          onPress={() => cancel.run(link.id)}
        />
      }
    >
      {known && <LinkPicture url={secretUrl('link', known.code)} />}
      {link.note && <Notice icon="message-circle" message={link.note} />}
      <AppText tone="soft">
        {t('points.links.terms', { date: dateText(link.expiresAt) })} {t('points.links.untaken')}
      </AppText>
      {known && <LinkActions isMain link={known} message={t('points.gift.invitation', words)} />}
    </Sheet>
  );
}

/** Links that nobody has taken yet. A tap shows one, to share it again or cancel it. */
export function OpenLinks({ links }: { links: OwnPointLink[] }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const [chosen, setChosen] = useState<OwnPointLink | null>(null);
  const open = links.filter(({ expiresAt }) => expiresAt > now);

  function details({ kind, note, tillName, createdAt, expiresAt }: OwnPointLink): string {
    const until = t('points.links.until', { date: dateText(expiresAt, now) });
    const origin = kind === 'gift' ? [note] : [momentText(createdAt, now), tillName];
    return [...origin, until].filter(Boolean).join(' · ');
  }

  return (
    <>
      {open.length > 0 && (
        <Card padding="rows">
          {open.map((link) => (
            <ListRow
              key={link.id}
              icon="link"
              title={t(link.kind === 'gift' ? 'points.pointsAt' : 'common.points', {
                count: link.amount,
                venue: link.venueName,
              })}
              subtitle={details(link)}
              onPress={() => setChosen(link)}
            />
          ))}
        </Card>
      )}
      {chosen && (
        <LinkSheet
          link={chosen}
          isOpen={open.some(({ id }) => id === chosen.id)}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}
