import { codeKind } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeEntry } from '@/components/points/CodeEntry';
import { CodeScanner } from '@/components/scan/CodeScanner';
import { AppText } from '@/components/shared/AppText';
import { Page } from '@/components/shared/Page';
import { PairingConsent } from '@/components/tills/PairingConsent';
import { codeIn } from '@/lib/code-links';
import { useParams } from '@/lib/use-params';

function PairFlow({ linked }: { linked: string }): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState(codeKind(linked) === 'pairing' ? linked : null);
  if (code) return <PairingConsent code={code} onOtherCode={() => setCode(null)} />;
  return (
    <Page title={t('points.pair.title')}>
      <AppText tone="soft">{t('points.pair.intro')}</AppText>
      <View className="h-72 overflow-hidden rounded-lg">
        <CodeScanner kinds={['pairing']} hint={t('points.pair.hint')} onCode={setCode} />
      </View>
      <CodeEntry kinds={['pairing']} problem={t('points.pair.notACode')} onCode={setCode} />
    </Page>
  );
}

export function PairPage(): ReactNode {
  const linked = codeIn(useParams().code ?? '');
  return <PairFlow key={linked} linked={linked} />;
}
