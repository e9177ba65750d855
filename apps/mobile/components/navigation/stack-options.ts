import { COLORS } from '@/lib/theme';

/** Each Page draws its own header. */
export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: COLORS.oat[98] },
} as const;
