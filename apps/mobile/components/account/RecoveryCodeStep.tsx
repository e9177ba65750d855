import { spaceCode } from '@breakfast/contract';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { markRecoveryCodeSeen } from '@/lib/api/accounts';
import { updateUser, useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';

export function RecoveryCodeStep(): ReactNode {
  const { t } = useTranslation();
  const recoveryCode = useSession((session) => session.recoveryCode) ?? '';
  const code = spaceCode(recoveryCode);

  function keep(): void {
    useSession.setState({ recoveryCode: null });
    updateUser({ recoveryCodeSeen: true });
    // If the server never hears of it, Account asks again.
    void markRecoveryCodeSeen(recoveryCode).then(
      ({ id, recoveryCodeSeen }) => updateUser({ id, recoveryCodeSeen }),
      () => undefined,
    );
  }

  async function copy(): Promise<void> {
    showToast(
      (await setStringAsync(code))
        ? { message: t('account.recoveryCode.copied') }
        : { message: t('account.recoveryCode.copyFailed'), icon: 'alert-circle' },
    );
  }

  return (
    <Page
      title={t('account.recoveryCode.title')}
      leading="none"
      footer={<Button label={t('account.recoveryCode.kept')} onPress={keep} />}
    >
      <AppText tone="soft">{t('account.recoveryCode.intro')}</AppText>
      <Card className="gap-4">
        <AppText selectable variant="display" testID="recovery-code" className="py-4 text-center">
          {code.replace(/^(\S+ \S+) /, '$1\n')}
        </AppText>
        <Button variant="tonal" icon="copy" label={t('account.recoveryCode.copy')} onPress={copy} />
      </Card>
      <Notice kind="warning" message={t('account.recoveryCode.once')} />
    </Page>
  );
}
