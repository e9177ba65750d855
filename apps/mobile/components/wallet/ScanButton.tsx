import { codeKind, type CodeKind } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEntry } from '@/components/points/CodeEntry';
import { ScanSheet } from '@/components/scan/ScanSheet';
import { IconButton } from '@/components/shared/IconButton';
import { openScreen } from '@/stores/navigation';

const KINDS: CodeKind[] = ['link', 'person', 'pairing'];

/** Reads a point link, a friend's code or a till's pairing code, and opens its screen. */
export function ScanButton(): ReactNode {
  const { t } = useTranslation();
  const [isScanning, setScanning] = useState(false);

  function open(code: string): void {
    setScanning(false);
    const kind = codeKind(code);
    if (kind === 'person') openScreen(`/transfer?to=${code}`);
    else openScreen(`/${kind === 'link' ? 'link' : 'pair'}?code=${code}`);
  }

  return (
    <>
      <IconButton
        icon="maximize"
        label={t('points.wallet.scan')}
        onPress={() => setScanning(true)}
      />
      {isScanning && (
        <ScanSheet
          title={t('points.wallet.scan')}
          hint={t('points.wallet.scanHint')}
          kinds={KINDS}
          footer={<CodeEntry kinds={KINDS} problem={t('points.wallet.notALink')} onCode={open} />}
          onCode={open}
          onClose={() => setScanning(false)}
        />
      )}
    </>
  );
}
