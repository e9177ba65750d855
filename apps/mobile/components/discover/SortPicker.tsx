import { LIMITS, type Sort } from '@breakfast/contract';
import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type TextStyle } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { FONTS, TEXT_SIZES, TONES } from '@/lib/theme';

const SORTS: readonly Sort[] = ['distance', 'best'];

const TEXT = { fontFamily: FONTS.regular, fontSize: TEXT_SIZES.lg[0], color: TONES.ink };

// iOS draws a wheel, which `itemStyle` sizes; the others draw a field that opens a menu.
const FIELD = Platform.select({
  ios: {},
  default: { ...TEXT, minHeight: 48, borderWidth: 0, backgroundColor: 'transparent' },
});

// A browser scales text only when its size is relative.
const SCALING = Platform.OS === 'web' && ({ fontSize: '1rem' } as unknown as TextStyle);

interface SortPickerProps {
  sort: Sort;
  onChange: (sort: Sort) => void;
}

export function SortPicker({ sort, onChange }: SortPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <SectionHeading icon="bar-chart-2" title={t('discover.sort.label')} />
      <View className="rounded-md border border-outline px-2.5">
        <Picker
          aria-label={t('discover.sort.label')}
          accessibilityLabel={t('discover.sort.label')}
          mode="dropdown"
          selectedValue={sort}
          onValueChange={(chosen) => onChange(chosen)}
          style={[FIELD, SCALING]}
          itemStyle={{ ...TEXT, height: 110 }}
        >
          {SORTS.map((option) => (
            <Picker.Item key={option} value={option} label={t(`discover.sort.${option}`)} />
          ))}
        </Picker>
      </View>
      <AppText variant="caption" tone="muted">
        {t(`discover.sort.${sort}Hint`, { count: LIMITS.reviewsToRank })}
      </AppText>
    </View>
  );
}
