import { pagePath } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { absoluteUrl } from '@/lib/api/client';
import { currentLanguage } from '@/lib/i18n';

const PAGES = ['privacy', 'terms', 'contact'] as const;

/** The server's own pages, which need no account. */
export function PublicPageLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center">
      {PAGES.map((page) => (
        <Button
          key={page}
          compact
          role="link"
          variant="plain"
          label={t(`account.pages.${page}`)}
          onPress={() => void Linking.openURL(absoluteUrl(pagePath(page, currentLanguage())))}
        />
      ))}
    </View>
  );
}
