import { LENGTHS, LIMITS, type NewTill, type TillInput } from '@breakfast/contract';
import { tillInputSchema } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shared/FormSheet';
import { TextField } from '@/components/shared/TextField';
import { addTill, tillsRead } from '@/lib/api/tills';
import { useForm } from '@/lib/form';
import { useKeyedSend } from '@/lib/use-keyed-send';

interface AddTillSheetProps {
  venueId: string;
  onAdded: (till: NewTill) => void;
  onClose: () => void;
}

export function AddTillSheet({ venueId, onAdded, onClose }: AddTillSheetProps): ReactNode {
  const { t } = useTranslation();
  const send = useKeyedSend((input: TillInput, key) => addTill(venueId, input, key));
  const form = useForm({
    schema: tillInputSchema,
    initial: { name: '' },
    send,
    refreshes: [tillsRead(venueId).path],
    refusalTexts: {
      limit_reached: t('points.tills.full', { limit: LIMITS.tillsPerVenue }),
      code_expired: t('points.pair.expired'),
    },
    onSuccess: (till) => {
      onClose();
      onAdded(till);
    },
  });
  return (
    <FormSheet
      title={t('points.tills.add')}
      form={form}
      submitLabel={t('points.tills.showCode')}
      onClose={onClose}
    >
      <TextField
        {...form.field('name')}
        label={t('points.tills.name')}
        placeholder={t('points.tills.example')}
        hint={t('points.tills.nameHint')}
        maxCharacters={LENGTHS.name.max}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
