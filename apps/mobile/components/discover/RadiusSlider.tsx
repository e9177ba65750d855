import { LIMITS } from '@breakfast/contract';
import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { LiveText } from '@/components/shared/LiveText';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { COLORS } from '@/lib/theme';

const { min, max } = LIMITS.radiusKm;

interface RadiusSliderProps {
  radius: number;
  onChange: (radius: number) => void;
}

export function RadiusSlider({ radius, onChange }: RadiusSliderProps): ReactNode {
  const { t } = useTranslation();
  const [dragged, setDragged] = useState<number | null>(null);
  return (
    <View role="group" aria-label={t('discover.filters.radius')}>
      <SectionHeading
        icon="map-pin"
        title={t('discover.filters.radius')}
        trailing={
          <LiveText
            variant="label"
            tone="action"
            text={t('discover.filters.within', { radius: dragged ?? radius })}
          />
        }
      />
      <View className="flex-row items-center gap-2 pt-1">
        <IconButton
          icon="minus"
          label={t('discover.filters.narrower')}
          disabled={radius <= min}
          onPress={() => onChange(Math.ceil(radius) - 1)}
        />
        {/* The buttons serve keyboards and screen readers, which the slider does not in a browser. */}
        <View aria-hidden className="flex-1">
          <Slider
            style={{ height: 44 }}
            minimumValue={min}
            maximumValue={max}
            step={1}
            tapToSeek
            value={radius}
            onSlidingStart={setDragged}
            onValueChange={(value) => setDragged((before) => before && value)}
            onSlidingComplete={(value) => {
              setDragged(null);
              onChange(value);
            }}
            minimumTrackTintColor={COLORS.roast[40]}
            maximumTrackTintColor={COLORS.oat[80]}
            thumbTintColor={COLORS.roast[40]}
          />
        </View>
        <IconButton
          icon="plus"
          label={t('discover.filters.wider')}
          disabled={radius >= max}
          onPress={() => onChange(Math.floor(radius) + 1)}
        />
      </View>
    </View>
  );
}
