import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Redirect } from '@/components/navigation/Redirect';
import { Page } from '@/components/shared/Page';
import { SuggestionForm } from '@/components/venue/SuggestionForm';
import { useVenue } from '@/components/venue/use-venue';
import { VenueFallback } from '@/components/venue/VenueFallback';

export function SuggestPage(): ReactNode {
  const { t } = useTranslation();
  const { read, summary } = useVenue();
  // A registered venue speaks for itself.
  if (summary?.registered) return <Redirect href={`/venue/${summary.id}`} />;
  if (summary) return <SuggestionForm listing={summary} />;
  return (
    <Page title={t('venue.suggest.title')} backTo="/discover">
      <VenueFallback read={read} />
    </Page>
  );
}
