import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { SHADOWS } from '@/lib/theme';

/** The zoom buttons with their margin, under the credit. */
const ROOM_FOR_ZOOM = 132;

interface MapControlsProps {
  bottom: number;
  hasDetail: boolean;
  onZoom?: (steps: number) => void;
}

export function MapControls({ bottom, hasDetail, onZoom }: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const [height, setHeight] = useState(Infinity);
  return (
    <>
      <View
        className="pointer-events-none absolute inset-y-0"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      />
      <View className="pointer-events-none absolute right-1.5 top-1.5 rounded-sm bg-white/90 px-1.5 py-0.5">
        <AppText variant="tiny" tone="soft" maxFontSizeMultiplier={1.3}>
          {t('map.credit')}
        </AppText>
      </View>
      {!hasDetail && height - bottom >= ROOM_FOR_ZOOM && (
        <View
          className="pointer-events-none absolute left-3 right-16 flex-row"
          style={{ bottom: bottom + 12 }}
        >
          <View
            role="status"
            className="shrink flex-row items-center gap-2 rounded-md bg-white px-3 py-2"
            style={SHADOWS.card}
          >
            <Icon name="info" size={16} />
            <AppText variant="caption" tone="soft" className="shrink">
              {t('map.noDetail')}
            </AppText>
          </View>
        </View>
      )}
      {onZoom && height - bottom >= ROOM_FOR_ZOOM && (
        <View
          className="absolute right-3 rounded-md bg-white"
          style={[SHADOWS.float, { bottom: bottom + 12 }]}
        >
          <IconButton
            variant="plain"
            icon="plus"
            label={t('map.zoomIn')}
            onPress={() => onZoom(1)}
          />
          <View className="mx-2 h-px bg-divider" />
          <IconButton
            variant="plain"
            icon="minus"
            label={t('map.zoomOut')}
            onPress={() => onZoom(-1)}
          />
        </View>
      )}
    </>
  );
}
