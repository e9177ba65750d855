import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PreferencesForm } from '@/components/account/PreferencesForm';

export default function PreferencesPage(): ReactNode {
  return <PreferencesForm onSaved={() => router.dismissTo('/discover')} />;
}
