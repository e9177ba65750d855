import type { Venue } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { myPlacesRead, setSaved } from '@/lib/api/discovery';
import { venueRead } from '@/lib/api/venues';
import { failureText } from '@/lib/i18n/failure-text';
import { changeAnswer, useRead } from '@/lib/read';
import { useWrite } from '@/lib/write';
import { useOptionalUser } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { useWithAccount } from './use-with-account';

export function SaveButton({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const read = venueRead(venue.id);
  // Reading the list here has it on the phone before the network goes.
  useRead(myPlacesRead, { enabled: useOptionalUser() !== null });
  const write = useWrite({
    send: (saved: boolean) => setSaved(venue.id, saved),
    refreshes: [read.path, myPlacesRead.path],
    onSuccess: (_, saved) => changeAnswer(read, (old) => ({ ...old, saved })),
    onError: (error) => showToast({ message: failureText(error), icon: 'alert-circle' }),
  });
  const save = useWithAccount(`save ${venue.id}`, () => write.run(true));
  return (
    <Button
      variant="tonal"
      role="checkbox"
      aria-checked={Boolean(venue.saved)}
      icon={venue.saved ? 'check' : 'bookmark'}
      label={t(venue.saved ? 'venue.saved.done' : 'venue.saved.add')}
      className="grow"
      loading={write.isPending}
      disabled={write.isOffline}
      onPress={venue.saved ? () => write.run(false) : save}
    />
  );
}
