import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import { useState, type ReactNode } from 'react';
import { useMode, useStage } from '@/stores/session';
import { MODE_TABS } from './tabs';

const ENTRANCE = /^\/app\/?$/;

/** The router, which starts at a returning person's home tab and so saves them the entrance's redirect. */
export function BrowserApp(): ReactNode {
  const isReturning = useStage() === 'ready' && ENTRANCE.test(window.location.pathname);
  const { home } = MODE_TABS[useMode()];
  const [router] = useState(() => (
    <ExpoRoot
      context={ctx}
      location={isReturning ? new URL(`/app/${home}`, window.location.href) : undefined}
    />
  ));
  return router;
}
