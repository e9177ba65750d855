import type { ReactNode } from 'react';
import { PreferencesForm } from '@/components/account/PreferencesForm';
import { returnTo } from '@/stores/navigation';

export function PreferencesPage(): ReactNode {
  return <PreferencesForm onSaved={() => returnTo('/discover')} />;
}
