import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A decorative image from any address, cropped to the box that `className` gives it. */
export function Picture({ uri, className }: { uri: string; className: string }): ReactNode {
  return (
    <View aria-hidden className={`overflow-hidden rounded-md bg-divider ${className}`}>
      <Image source={uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
    </View>
  );
}
