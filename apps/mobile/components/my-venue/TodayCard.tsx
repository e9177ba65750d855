import { specialDayOn, withoutDates, withSpecialDay, type Venue } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OpeningLine } from '@/components/discover/OpeningLine';
import { useVenueToday } from '@/components/special-days/use-venue-today';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { changeVenue } from '@/lib/api/registration';
import { useWrite } from '@/lib/write';
import { openScreen } from '@/stores/navigation';
import { showToast } from '@/stores/toast';

/** What customers are told now, and the one tap that closes the venue for the day. */
export function TodayCard({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const today = useVenueToday(venue);
  const dates = { from: today, to: today };
  const isClosed = specialDayOn(venue.specialDays, today)?.intervals.length === 0;
  const closing = useWrite({
    send: (closes: boolean) =>
      changeVenue(venue.id, ({ specialDays }) => ({
        specialDays: closes
          ? withSpecialDay(specialDays, { ...dates, intervals: [] })
          : withoutDates(specialDays, dates),
      })),
    refreshes: ['/venues'],
    onSuccess: (_, closes) =>
      showToast({ message: t(`registration.today.${closes ? 'closed' : 'reopened'}`) }),
  });

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="label">{t('registration.today.title')}</AppText>
        <OpeningLine venue={venue} />
      </View>
      <View className="flex-row flex-wrap items-end gap-2">
        {!isClosed && (
          <SubmitButton
            compact
            write={closing}
            variant="tonal"
            className="shrink grow"
            icon="moon"
            label={t('registration.today.close')}
            onPress={() => closing.run(true)}
          />
        )}
        <Button
          compact
          variant="tonal"
          className="grow"
          icon="calendar"
          label={t('registration.specialDays.title')}
          onPress={() => openScreen('/special-days')}
        />
        {/* In another place than the button that closed it, so that a double tap does not undo itself. */}
        {isClosed && (
          <SubmitButton
            compact
            write={closing}
            variant="tonal"
            className="shrink grow"
            icon="sun"
            label={t('registration.today.reopen')}
            onPress={() => closing.run(false)}
          />
        )}
      </View>
    </Card>
  );
}
