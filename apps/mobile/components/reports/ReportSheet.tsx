import { LENGTHS, type ReportKind } from '@breakfast/contract';
import { reportInputSchema } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shared/FormSheet';
import { TextField } from '@/components/shared/TextField';
import { sendReport } from '@/lib/api/reports';
import { useForm } from '@/lib/form';
import { showToast } from '@/stores/toast';

interface ReportSheetProps {
  kind: ReportKind;
  id: string;
  onClose: () => void;
}

/** Tells the operator about a review, a photo or a venue. It needs an account. */
export function ReportSheet({ kind, id, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: reportInputSchema,
    initial: { reason: '' },
    toInput: ({ reason }) => ({ kind, id, reason }),
    send: sendReport,
    refusalTexts: { not_found: t('reports.gone') },
    onSuccess: () => {
      onClose();
      showToast({ message: t('reports.sent') });
    },
  });

  return (
    <FormSheet
      title={t(`reports.titles.${kind}`)}
      form={form}
      submitLabel={t('reports.send')}
      onClose={onClose}
    >
      <TextField
        {...form.field('reason')}
        multiline
        label={t('reports.reason')}
        hint={t('reports.reasonHint')}
        maxCharacters={LENGTHS.reportReason.max}
      />
    </FormSheet>
  );
}
