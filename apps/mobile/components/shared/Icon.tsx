import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import type { ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';
import type { IconName } from '@/lib/icon-name';
import { FONTS, TONES, type Tone } from '@/lib/theme';

// Feather's own component looks its font up anew for each icon. The app has loaded it at the start.
const GLYPH: TextStyle = {
  fontFamily: FONTS.icons,
  fontWeight: 'normal',
  fontStyle: 'normal',
};

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decorative: the control or text beside it carries the name. */
export function Icon({ name, size = 20, tone = 'soft' }: IconProps): ReactNode {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[GLYPH, { fontSize: size, color: TONES[tone] }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
