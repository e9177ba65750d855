import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { ReadFallback } from '@/components/shared/ReadBoundary';
import { Sheet } from '@/components/shared/Sheet';
import { useLoaded } from '@/lib/use-loaded';
import { useWithAccount } from './use-with-account';

interface ReportButtonProps {
  kind: 'photo' | 'venue';
  id: string;
}

/** The form brings the schemas, which a first visit by a shared link does without. */
function LoadedReportSheet(props: ReportButtonProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const read = useLoaded('report', () => import('@/components/reports/ReportSheet'));
  if (read.data) return <read.data.ReportSheet {...props} />;
  return (
    <Sheet visible={read.isError} title={t(`venue.report.${props.kind}`)} onClose={props.onClose}>
      <ReadFallback read={read} />
    </Sheet>
  );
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
      {isOpen && <LoadedReportSheet kind={kind} id={id} onClose={() => setOpen(false)} />}
    </>
  );
}
