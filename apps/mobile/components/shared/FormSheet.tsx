import { useState, type ReactNode } from 'react';
import type { WriteStatus } from '@/lib/write';
import { DiscardQuestion } from './DiscardGuard';
import { Sheet } from './Sheet';
import { SubmitButton } from './SubmitButton';

interface FormSheetProps {
  title: string;
  /** From useForm. */
  form: WriteStatus & { isDirty: boolean; submit: () => void };
  submitLabel: string;
  /** What discarding loses, when part of the work is or may be saved. */
  discardMessage?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet, which asks before typed text is lost. Mount it only while it is open. */
export function FormSheet({
  title,
  form,
  submitLabel,
  discardMessage,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const [isAsking, setAsking] = useState(false);
  return (
    <Sheet
      title={title}
      isBusy={form.isPending}
      onClose={form.isDirty ? () => setAsking(true) : onClose}
      footer={<SubmitButton write={form} label={submitLabel} onPress={form.submit} />}
    >
      {children}
      {isAsking && (
        <DiscardQuestion
          message={discardMessage}
          onDiscard={onClose}
          onKeep={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}
