import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Href } from '@/lib/screens';
import { returnTo } from '@/stores/navigation';

export function Redirect({ href }: { href: Href }): null {
  useFocusEffect(useCallback(() => returnTo(href), [href]));
  return null;
}
