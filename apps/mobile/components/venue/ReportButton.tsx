import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { useWithAccount } from './use-with-account';

interface ReportButtonProps {
  kind: 'photo' | 'venue';
  id: string;
}

/** A flag over a photo, or a quiet button at the end of a venue's page. */
export function ReportButton({ kind, id }: ReportButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const button = {
    label: t(`venue.report.${kind}`),
    onPress: useWithAccount(`report ${id}`, () => setOpen(true)),
  };
  return (
    <>
      {kind === 'photo' ? (
        <IconButton
          variant="floating"
          icon="flag"
          className="absolute bottom-2 left-2"
          {...button}
        />
      ) : (
        <Button compact variant="plain" icon="flag" className="self-center" {...button} />
      )}
      {isOpen && <ReportSheet kind={kind} id={id} onClose={() => setOpen(false)} />}
    </>
  );
}
