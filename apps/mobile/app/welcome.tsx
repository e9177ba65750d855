import type { ReactNode } from 'react';
import { NameStep } from '@/components/account/NameForms';
import { PreferencesForm } from '@/components/account/PreferencesForm';
import { RecoveryCodeStep } from '@/components/account/RecoveryCodeStep';
import { useSession, useStage } from '@/stores/session';

/** The steps between signing up and Discover. A restart resumes at the same one. */
export default function WelcomePage(): ReactNode {
  switch (useStage()) {
    case 'recovery-code':
      return <RecoveryCodeStep />;
    case 'name':
      return <NameStep />;
    case 'preferences':
      return (
        <PreferencesForm
          isFirstTime
          onSaved={() => useSession.setState({ needsPreferences: false })}
        />
      );
    default:
      return null;
  }
}
