import { LENGTHS, LIMITS, type Reward } from '@breakfast/contract';
import { rewardInputSchema } from '@breakfast/contract/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/shared/Chip';
import { ChoiceGroup } from '@/components/shared/ChoiceGroup';
import { FormSheet } from '@/components/shared/FormSheet';
import { Notice } from '@/components/shared/Notice';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { TextField } from '@/components/shared/TextField';
import { rewardsRead } from '@/lib/api/rewards';
import { venueRead } from '@/lib/api/venues';
import { useForm } from '@/lib/form';
import { typedNumber } from '@/lib/numbers';
import { useRead } from '@/lib/read';
import { presetAmounts, useNextAward } from '@/stores/last-award';
import { useRewardSave, type RewardConflict } from './use-reward-save';

const IDEAS = [
  { name: 'coffee', visits: 5 },
  { name: 'pastry', visits: 6 },
  { name: 'breakfast', visits: 12 },
] as const;

interface RewardEditorProps {
  venueId: string;
  /** Without one, it creates a reward. */
  reward?: Reward;
  onClose: () => void;
}

function typedValues(reward?: Reward): { title: string; cost: string; active: boolean } {
  return {
    title: reward?.title ?? '',
    cost: String(reward?.cost ?? ''),
    active: reward?.active ?? true,
  };
}

function ConflictNotice({ stored, changed }: RewardConflict): ReactNode {
  const { t } = useTranslation();
  const lines = {
    title: t('points.editor.changed.title', { title: stored.title }),
    cost: t('points.editor.changed.cost', { count: stored.cost }),
    active: t(`points.editor.changed.${stored.active ? 'offered' : 'withdrawn'}`),
  };
  return (
    <Notice
      kind="warning"
      title={t('points.editor.changed.heading')}
      message={[...changed.map((name) => lines[name]), t('points.editor.changed.kept')].join('\n')}
    />
  );
}

export function RewardEditor({ venueId, reward, onClose }: RewardEditorProps): ReactNode {
  const { t } = useTranslation();
  const venue = useRead(venueRead(venueId)).data;
  const perVisit = useNextAward(presetAmounts(venue?.awardPresets)).points;
  const saving = useRewardSave(venueId, reward);
  const [conflict, setConflict] = useState<RewardConflict | null>(null);
  const form = useForm({
    schema: rewardInputSchema,
    initial: typedValues(reward),
    toInput: (values) => ({ ...values, cost: typedNumber(values.cost) }),
    send: saving.save,
    refreshes: [rewardsRead(venueId).path],
    refusalTexts: { limit_reached: t('points.editor.full', { limit: LIMITS.rewardsPerVenue }) },
    onSuccess: onClose,
    onError: () => {
      const found = saving.conflict();
      if (!found) return;
      setConflict(found);
      const stored = typedValues(found.stored);
      form.change(Object.fromEntries(found.untouched.map((name) => [name, stored[name]])));
    },
  });
  const cost = rewardInputSchema.shape.cost.safeParse(typedNumber(form.values.cost)).data;

  return (
    <FormSheet
      title={t(reward ? 'points.editor.edit' : 'points.editor.new')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      {conflict && <ConflictNotice {...conflict} />}
      <TextField
        {...form.field('title')}
        label={t('points.editor.name')}
        placeholder={t('points.editor.example')}
        maxCharacters={LENGTHS.name.max}
        onSubmitEditing={() => form.focus('cost')}
      />
      <TextField
        {...form.field('cost')}
        label={t('points.editor.cost')}
        hint={
          cost
            ? t('points.editor.visits', { count: Math.ceil(cost / perVisit), perVisit })
            : t('points.editor.costHint', LIMITS.awardPoints)
        }
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
      {!reward && (
        <ChoiceGroup role="group" label={t('points.editor.ideas.label')}>
          {IDEAS.map(({ name, visits }) => {
            const title = t(`points.editor.ideas.${name}`);
            return (
              <Chip
                key={name}
                label={title}
                count={visits * perVisit}
                onPress={() => form.change({ title, cost: String(visits * perVisit) })}
              />
            );
          })}
        </ChoiceGroup>
      )}
      {(reward || conflict) && (
        <SwitchRow
          title={t('points.editor.active')}
          subtitle={t('points.editor.activeHint')}
          value={form.values.active}
          onChange={(active) => form.change({ active })}
        />
      )}
    </FormSheet>
  );
}
