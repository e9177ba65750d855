import { LENGTHS, LIMITS, type Reward, type RewardInput } from '@breakfast/contract';
import { rewardInputSchema } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/shared/Chip';
import { ChoiceGroup } from '@/components/shared/ChoiceGroup';
import { FormSheet } from '@/components/shared/FormSheet';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { TextField } from '@/components/shared/TextField';
import { rewardsRead, saveReward } from '@/lib/api/rewards';
import { useForm } from '@/lib/form';
import { typedNumber } from '@/lib/numbers';
import { useSaveOnce } from '@/lib/use-save-once';
import { useLastAward } from '@/stores/last-award';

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

export function RewardEditor({ venueId, reward, onClose }: RewardEditorProps): ReactNode {
  const { t } = useTranslation();
  const perVisit = useLastAward((last) => last.points);
  const { save } = useSaveOnce({ id: reward?.id ?? null }, (id, input: RewardInput, key) =>
    saveReward(venueId, id, input, key),
  );
  const form = useForm({
    schema: rewardInputSchema,
    initial: {
      title: reward?.title ?? '',
      cost: String(reward?.cost ?? ''),
      active: reward?.active ?? true,
    },
    toInput: (values) => ({ ...values, cost: typedNumber(values.cost) }),
    send: save,
    refreshes: [rewardsRead(venueId).path],
    refusalTexts: { limit_reached: t('points.editor.full', { limit: LIMITS.rewardsPerVenue }) },
    onSuccess: onClose,
  });
  const cost = rewardInputSchema.shape.cost.safeParse(typedNumber(form.values.cost)).data;

  return (
    <FormSheet
      title={t(reward ? 'points.editor.edit' : 'points.editor.new')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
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
      {reward && (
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
