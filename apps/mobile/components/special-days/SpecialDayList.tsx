import { LIMITS, type SpecialDay, type Venue } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { datesText, specialHoursText } from './special-day-text';
import { SpecialDaySheet } from './SpecialDaySheet';
import { useVenueToday } from './use-venue-today';

const limit = LIMITS.specialDays;

export function SpecialDayList({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const today = useVenueToday(venue);
  const [editing, setEditing] = useState<{ day: SpecialDay | null } | null>(null);
  const ahead = venue.specialDays.filter(({ to }) => to >= today);
  return (
    <Page
      title={t('registration.specialDays.title')}
      backTo="/my-venue"
      footer={
        ahead.length >= limit ? (
          <Notice message={t('registration.specialDays.full', { limit })} />
        ) : (
          <Button
            icon="plus"
            label={t('registration.specialDays.add')}
            onPress={() => setEditing({ day: null })}
          />
        )
      }
    >
      {ahead.length === 0 ? (
        <BlankState
          icon="calendar"
          title={t('registration.specialDays.none')}
          message={t('registration.specialDays.noneHint')}
        />
      ) : (
        <Card padding="rows">
          {ahead.map((day) => (
            <ListRow
              key={day.from}
              icon={day.intervals.length > 0 ? 'clock' : 'moon'}
              title={datesText(day)}
              subtitle={[specialHoursText(day), day.note].filter(Boolean).join(' · ')}
              onPress={() => setEditing({ day })}
            />
          ))}
        </Card>
      )}
      {editing && (
        <SpecialDaySheet
          venue={venue}
          day={editing.day}
          today={today}
          onClose={() => setEditing(null)}
        />
      )}
    </Page>
  );
}
