import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { TONES } from '@/lib/theme';
import type { SearchBoxState } from './use-search-box';

/** A map's link is longer than any name. */
const MAX_PASTED_LENGTH = 2000;

interface SearchBoxProps {
  box: SearchBoxState;
  filterCount: number;
  onOpenFilters: () => void;
}

export function SearchBox({ box, filterCount, onOpenFilters }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="mx-4 flex-row items-center rounded-md bg-surface web:outline-2 web:outline-action web:has-[input:focus]:outline">
      <View className="absolute left-3.5">
        <Icon name="search" size={18} tone="muted" />
      </View>
      <TextInput
        aria-label={t('discover.search.label')}
        placeholder={t('discover.search.label')}
        placeholderTextColor={TONES.muted}
        value={box.text}
        onChangeText={box.type}
        onSubmitEditing={box.submit}
        maxLength={MAX_PASTED_LENGTH}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        autoCorrect={false}
        autoComplete="off"
        className="min-h-12 min-w-0 flex-1 rounded-md py-2 pl-11 pr-1 font-regular text-[1rem] text-ink web:text-[length:min(1rem,24px)] web:outline-none"
      />
      {box.text !== '' && (
        <IconButton
          variant="plain"
          icon="x"
          label={t('discover.search.clear')}
          onPress={() => box.type('')}
        />
      )}
      <View className="mr-0.5">
        <IconButton
          variant="plain"
          icon="sliders"
          label={
            filterCount > 0
              ? t('discover.filters.open', { count: filterCount })
              : t('discover.filters.title')
          }
          onPress={onOpenFilters}
        />
        {filterCount > 0 && (
          <View
            aria-hidden
            className="pointer-events-none absolute right-0 top-0.5 min-w-4 rounded-full bg-action px-1"
          >
            <AppText
              variant="tinyStrong"
              tone="inverse"
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {filterCount}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}
