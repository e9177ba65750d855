import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/lib/icon-name';
import { SHADOWS } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tap } from './Tap';

interface SegmentedControlProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The dark capsule that floats over a list or a map. */
  floating?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  floating = false,
}: SegmentedControlProps<Value>): ReactNode {
  const restingTone = floating ? 'inverse' : 'soft';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap rounded-[26px] p-1 ${floating ? 'self-center bg-inverse' : 'bg-surface'}`}
      style={floating && SHADOWS.float}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        const tone = isChosen ? 'ink' : restingTone;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className={`max-w-full grow flex-row items-center justify-center gap-1.5 rounded-xl border ${floating ? 'px-4' : 'px-2'} ${isChosen ? 'border-outline bg-white' : 'border-transparent'}`}
          >
            {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
            <AppText
              variant="label"
              tone={tone}
              className="shrink text-center"
              maxFontSizeMultiplier={floating ? 1.3 : undefined}
            >
              {option.label}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}
