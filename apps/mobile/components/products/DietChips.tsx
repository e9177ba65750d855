import { DIETS, type Diet } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Tap } from '@/components/shared/Tap';

interface DietChipsProps {
  label: string;
  chosen: readonly Diet[];
  disabled?: boolean;
  onChange: (diet: Diet, isChosen: boolean) => void;
}

export function withDiet(diets: readonly Diet[], diet: Diet, isChosen: boolean): Diet[] {
  return DIETS.filter((each) => (each === diet ? isChosen : diets.includes(each)));
}

/** Smaller than a Chip, so that the three share a line under each product of a long menu. */
export function DietChips({ label, chosen, disabled, onChange }: DietChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="group"
      aria-label={label}
      className={`flex-row flex-wrap gap-x-1.5 ${disabled ? 'opacity-60' : ''}`}
    >
      {DIETS.map((diet) => {
        const isChosen = chosen.includes(diet);
        const tone = isChosen ? 'inverse' : 'soft';
        return (
          <Tap
            key={diet}
            role="checkbox"
            aria-checked={isChosen}
            disabled={disabled}
            className="max-w-full grow justify-center py-1"
            onPress={() => onChange(diet, !isChosen)}
          >
            <View
              className={`flex-row items-center justify-center gap-0.5 rounded-full border px-1 py-1.5 ${isChosen ? 'border-action bg-action' : 'border-outline-soft bg-white'}`}
            >
              <Icon name={isChosen ? 'check' : 'plus'} size={13} tone={tone} />
              <AppText variant="captionStrong" tone={tone} className="shrink">
                {t(`tags.${diet}`)}
              </AppText>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
