import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { absoluteUrl } from '@/lib/api/client';
import { COLORS, RADII } from '@/lib/theme';

const TINTS = [COLORS.roast, COLORS.pistachio, COLORS.honey, COLORS.oat] as const;

interface PhotoTileProps {
  /** Gives the initial and the tint, which show until the photo has loaded or when there is none. */
  name: string;
  /** A photo's path as the API gives it. */
  photoUrl?: string | null;
  size?: number;
}

export function PhotoTile({ name, photoUrl, size = 76 }: PhotoTileProps): ReactNode {
  const characters = [...name.normalize().trim()];
  const sum = characters.reduce((total, character) => total + character.charCodeAt(0), 0);
  const tint = TINTS[sum % TINTS.length] ?? COLORS.roast;
  const initial = characters.find((character) => /[\p{L}\p{N}]/u.test(character)) ?? characters[0];
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: RADII.md, backgroundColor: tint[90] }}
    >
      <Text
        allowFontScaling={false}
        className="font-heading"
        style={{ color: tint[30], fontSize: size * 0.38, paddingTop: size * 0.06 }}
      >
        {initial?.toUpperCase()}
      </Text>
      {photoUrl && (
        <Image
          source={absoluteUrl(photoUrl)}
          recyclingKey={photoUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
