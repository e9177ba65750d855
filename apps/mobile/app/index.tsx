import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { MODE_TABS } from '@/components/navigation/tabs';
import { wantedLink } from '@/lib/wanted-link';
import { useMode, useStage } from '@/stores/session';

export default function Entrance(): ReactNode {
  const stage = useStage();
  const { home } = MODE_TABS[useMode()];
  if (stage === 'signed-out') return <Redirect href="/sign-in" />;
  if (stage !== 'ready') return <Redirect href="/welcome" />;
  return <Redirect href={wantedLink() ?? `/${home}`} />;
}
