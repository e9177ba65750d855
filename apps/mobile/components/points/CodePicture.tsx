import { spaceCode } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '@/components/shared/AppText';
import { COLORS } from '@/lib/theme';

// At this error correction, both kinds of code fit the smallest QR symbol.
const ERROR_CORRECTION = 'Q';
const MODULES = 21;
const MARGIN_MODULES = 4;

const LARGEST = 300;
const SIDE_SPACE = 64;

/** A code as QR, dark on white with the standard's margin, and as text to read out. */
export function CodePicture({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const size = Math.min(LARGEST, width - SIDE_SPACE, Math.max(200, height * 0.38));
  return (
    <View className="items-center">
      <View accessible role="img" aria-label={t('points.code.picture')}>
        <QRCode
          value={code}
          size={size}
          ecl={ERROR_CORRECTION}
          quietZone={(size / MODULES) * MARGIN_MODULES}
          color={COLORS.oat[10]}
          backgroundColor={COLORS.white}
        />
      </View>
      <AppText selectable variant="display" className="text-center tracking-[2px]">
        {spaceCode(code)}
      </AppText>
    </View>
  );
}
