import { LENGTHS, LIMITS, withSpecialDay, type SpecialDay, type Venue } from '@breakfast/contract';
import { specialDaySchema } from '@breakfast/contract/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { FieldError } from '@/components/shared/FieldError';
import { FormSheet } from '@/components/shared/FormSheet';
import { Notice } from '@/components/shared/Notice';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { TextField } from '@/components/shared/TextField';
import { IntervalFields } from '@/components/venue-form/IntervalFields';
import { changeVenue } from '@/lib/api/registration';
import { useForm } from '@/lib/form';
import { leavesDoubt } from '@/lib/outcome';
import { blankInterval, typedTime, withBreak } from '@/lib/venue-form/typed-hours';
import { useWrite } from '@/lib/write';
import { DateRangeField } from './DateRangeField';
import { datesText, specialHoursText } from './special-day-text';

const KINDS = ['closed', 'otherHours'] as const;

interface SpecialDaySheetProps {
  venue: Venue;
  /** Null adds some. */
  day: SpecialDay | null;
  today: string;
  onClose: () => void;
}

export function SpecialDaySheet({ venue, day, today, onClose }: SpecialDaySheetProps): ReactNode {
  const { t } = useTranslation();
  // The dates that this sheet may have on the server: those it opened with, and any unanswered save's.
  const [own, setOwn] = useState(day ? [day] : []);
  const isOwn = ({ from, to }: SpecialDay): boolean =>
    own.some((each) => each.from === from && each.to === to);
  const othersAmong = (days: SpecialDay[]): SpecialDay[] => days.filter((each) => !isOwn(each));
  const ending = { refreshes: ['/venues'], onSuccess: onClose };

  const form = useForm({
    schema: specialDaySchema,
    initial: {
      from: day?.from ?? today,
      to: day?.to ?? today,
      kind: (day?.intervals.length ? 'otherHours' : 'closed') as (typeof KINDS)[number],
      intervals: day?.intervals.length
        ? day.intervals.map((times) => ({ ...times, day: 0 }))
        : [blankInterval(0)],
      note: day?.note ?? '',
    },
    toInput: ({ kind, intervals, ...values }) => ({
      ...values,
      intervals:
        kind === 'closed'
          ? []
          : intervals.map(({ open, close }) => ({
              open: typedTime(open),
              close: typedTime(close),
            })),
    }),
    send: (added) =>
      changeVenue(venue.id, ({ specialDays }) => ({
        specialDays: withSpecialDay(othersAmong(specialDays), added),
      })),
    onError: (error, added) => {
      if (leavesDoubt(error, false)) setOwn([...own, added]);
    },
    ...ending,
  });
  const remove = useWrite({
    send: () =>
      changeVenue(venue.id, ({ specialDays }) => ({ specialDays: othersAmong(specialDays) })),
    ...ending,
  });

  const { values, errors } = form;
  const replaced = othersAmong(venue.specialDays).filter(
    ({ from, to }) => from <= values.to && values.from <= to,
  );
  return (
    <FormSheet
      title={t(`registration.specialDays.${day ? 'edit' : 'add'}`)}
      form={form}
      submitLabel={t('common.save')}
      discardMessage={
        own.some((each) => each !== day) ? t('registration.edit.discardInDoubt') : undefined
      }
      onClose={onClose}
    >
      <DateRangeField dates={values} today={today} startsOpen={!day} onChange={form.change} />
      <FieldError message={errors.from ?? errors.to} />
      <SegmentedControl
        label={t('registration.specialDays.kind')}
        options={KINDS.map((value) => ({ value, label: t(`registration.specialDays.${value}`) }))}
        value={values.kind}
        onChange={(kind) => form.change({ kind })}
      />
      {values.kind === 'otherHours' && (
        <>
          <IntervalFields
            intervals={values.intervals}
            onChange={(intervals) => form.change({ intervals })}
          />
          <FieldError message={errors.intervals} />
          {values.intervals.length < LIMITS.intervalsPerDay && (
            <Button
              compact
              variant="plain"
              icon="plus"
              className="-ml-3 self-start"
              label={t('registration.hours.addBreak')}
              onPress={() => form.change({ intervals: withBreak(values.intervals, 0) })}
            />
          )}
        </>
      )}
      <TextField
        {...form.field('note')}
        wraps
        label={t('registration.specialDays.note')}
        placeholder={t('registration.specialDays.noteExample')}
        maxCharacters={LENGTHS.note.max}
      />
      {replaced.length > 0 && !form.isPending && (
        <Notice
          kind="warning"
          message={t('registration.specialDays.replaces', {
            days: replaced
              .map((each) => `${datesText(each)} (${specialHoursText(each)})`)
              .join('; '),
          })}
        />
      )}
      {day && (
        <SubmitButton
          compact
          write={{ ...remove, isOffline: false }}
          disabled={remove.isOffline}
          variant="plain"
          icon="trash-2"
          label={t('registration.specialDays.delete')}
          onPress={() => remove.run()}
        />
      )}
    </FormSheet>
  );
}
