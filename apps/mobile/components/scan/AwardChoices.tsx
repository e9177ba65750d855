import { LENGTHS, LIMITS } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Chip } from '@/components/shared/Chip';
import { ChoiceGroup } from '@/components/shared/ChoiceGroup';
import { Icon } from '@/components/shared/Icon';
import { Tap } from '@/components/shared/Tap';
import { TextField } from '@/components/shared/TextField';
import type { Form } from '@/lib/form';
import { presetReasons } from '@/stores/last-award';

interface AmountTileProps {
  label: string;
  isChosen: boolean;
  onPress: () => void;
  children: ReactNode;
}

function AmountTile({ label, isChosen, ...tap }: AmountTileProps): ReactNode {
  return (
    <Tap
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      className={`grow basis-11 items-center justify-center rounded-md border-2 py-3.5 ${isChosen ? 'border-points-strong bg-points-chosen' : 'border-transparent bg-surface'}`}
      {...tap}
    />
  );
}

interface AmountChoicesProps {
  amounts: number[];
  label: string;
  field: ReturnType<Form<{ amount: string }>['field']>;
  /** While its form is being sent. */
  isLocked: boolean;
  onTyping?: (isTyping: boolean) => void;
  onSubmit: () => void;
}

export function AmountChoices({
  amounts,
  label,
  field,
  isLocked,
  onTyping,
  onSubmit,
}: AmountChoicesProps): ReactNode {
  const { t } = useTranslation();
  const [wantsOther, setWantsOther] = useState(false);
  const isTyping = wantsOther || !amounts.map(String).includes(field.value);

  function choose(amount: number | null): void {
    if (isLocked) return;
    setWantsOther(amount === null);
    onTyping?.(amount === null);
    field.onChangeText(String(amount ?? ''));
  }

  return (
    <>
      <ChoiceGroup label={label}>
        {amounts.map((amount) => (
          <AmountTile
            key={amount}
            label={t('common.points', { count: amount })}
            isChosen={!isTyping && String(amount) === field.value}
            onPress={() => choose(amount)}
          >
            <AppText variant="title" maxFontSizeMultiplier={1.4} className="pt-0.5">
              {amount}
            </AppText>
          </AmountTile>
        ))}
        <AmountTile
          label={t('points.scan.otherAmount')}
          isChosen={isTyping}
          onPress={() => choose(null)}
        >
          <Icon name="edit-2" size={18} tone="ink" />
        </AmountTile>
      </ChoiceGroup>
      {isTyping && (
        <TextField
          {...field}
          label={t('points.scan.amountField', LIMITS.awardPoints)}
          inputMode="numeric"
          autoFocus={field.value === ''}
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}

export function ReasonChoices({
  form,
}: {
  form: Form<{ points: string; reason: string }>;
}): ReactNode {
  const { t } = useTranslation();
  const { reason } = form.values;
  const presets = presetReasons();
  const [isTyping, setTyping] = useState(reason !== '' && !presets.includes(reason));
  return (
    <>
      <ChoiceGroup label={t('points.scan.reason')}>
        {presets.map((preset) => {
          const isChosen = !isTyping && preset === reason;
          return (
            <Chip
              key={preset}
              tight
              role="radio"
              label={preset}
              selected={isChosen}
              onPress={() => {
                setTyping(false);
                form.change({ reason: isChosen ? '' : preset });
              }}
            />
          );
        })}
        <Tap
          role="radio"
          aria-label={t('points.scan.otherReason')}
          aria-checked={isTyping}
          className={`items-center justify-center rounded-full border ${isTyping ? 'border-action bg-action' : 'border-outline-soft'}`}
          onPress={() => {
            setTyping(!isTyping);
            form.change({ reason: '' });
          }}
        >
          <Icon name="edit-2" size={16} tone={isTyping ? 'inverse' : 'soft'} />
        </Tap>
      </ChoiceGroup>
      {isTyping && (
        <TextField
          {...form.field('reason')}
          label={t('points.scan.reasonField')}
          maxCharacters={LENGTHS.note.max}
          autoFocus={reason === ''}
          onSubmitEditing={form.submit}
        />
      )}
    </>
  );
}
