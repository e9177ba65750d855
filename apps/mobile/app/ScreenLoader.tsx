import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { CrashBoundary, CrashPage } from '@/components/navigation/CrashPage';
import { Spinner } from '@/components/shared/Spinner';
import { SCREENS, type ScreenName } from '@/lib/screens';
import { useLoaded } from '@/lib/use-loaded';
import { mayOpen, restart } from '@/stores/navigation';
import { useSession } from '@/stores/session';
import { AREAS } from './areas';

function LoadedPage({ name }: { name: ScreenName }): ReactNode {
  const { area } = SCREENS[name];
  const { data, isError, refetch } = useLoaded(area, AREAS[area]);
  const Page = data?.PAGES[name];
  if (Page) return <Page />;
  return isError ? <CrashPage retry={() => void refetch()} /> : <Spinner />;
}

/** Shows the route's page to those who may open it, and sends anyone else to where they belong. */
export function ScreenLoader(): ReactNode {
  const name = useRoute().name as ScreenName;
  const isAllowed = useSession((session) => mayOpen(name, session));
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && !isAllowed) restart();
  }, [isFocused, isAllowed]);

  return (
    isAllowed && (
      <CrashBoundary>
        <LoadedPage name={name} />
      </CrashBoundary>
    )
  );
}
