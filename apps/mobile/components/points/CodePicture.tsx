import { spaceCode } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '@/components/shared/AppText';
import { Spinner } from '@/components/shared/Spinner';
import { COLORS } from '@/lib/theme';

const MARGIN_MODULES = 4;

// At Q, a person's and a reward's code fit the smallest symbol. An address needs a larger one.
const BARE_CODE = { ecl: 'Q', leastModules: 21, heightShare: 0.38 } as const;
const ADDRESS = { ecl: 'M', leastModules: 29, heightShare: 0.32 } as const;

const LARGEST = 300;
const SMALLEST = 200;
const SIDE_SPACE = 64;

interface QrProps {
  /** Null keeps its place while it is being made. */
  value: string | null;
  look: typeof BARE_CODE | typeof ADDRESS;
}

/** Dark on white, with the standard's margin. */
function Qr({ value, look }: QrProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const size = Math.min(LARGEST, width - SIDE_SPACE, Math.max(SMALLEST, height * look.heightShare));
  if (value === null) {
    return (
      <View className="justify-center" style={{ height: size }}>
        <Spinner />
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={t('points.code.picture')} className="self-center">
      <QRCode
        value={value}
        size={size}
        ecl={look.ecl}
        quietZone={(size / look.leastModules) * MARGIN_MODULES}
        color={COLORS.oat[10]}
        backgroundColor={COLORS.white}
      />
    </View>
  );
}

/** A code as QR, and as text to read out. */
export function CodePicture({ code }: { code: string }): ReactNode {
  return (
    <View className="items-center">
      <Qr value={code} look={BARE_CODE} />
      <AppText selectable variant="display" className="text-center tracking-[2px]">
        {spaceCode(code)}
      </AppText>
    </View>
  );
}

/** An address as QR, for a phone's own camera. */
export function LinkPicture({ url }: { url: string | null }): ReactNode {
  return <Qr value={url} look={ADDRESS} />;
}
