import type { ReactNode } from 'react';
import { NameStep } from '@/components/account/NameForms';
import { PreferencesForm } from '@/components/account/PreferencesForm';
import { RecoveryCodeStep } from '@/components/account/RecoveryCodeStep';
import { StepBar } from '@/components/shared/StepBar';
import { useSession, useStage } from '@/stores/session';

/** The steps between signing up and Discover. A restart resumes at the same one. */
export function WelcomePage(): ReactNode {
  switch (useStage()) {
    case 'recovery-code':
      return <RecoveryCodeStep />;
    case 'name':
      return <NameStep progress={<StepBar reached={1} total={2} />} />;
    case 'preferences':
      return (
        <PreferencesForm
          progress={<StepBar reached={2} total={2} />}
          onSaved={() => useSession.setState({ needsPreferences: false })}
        />
      );
    default:
      return null;
  }
}
