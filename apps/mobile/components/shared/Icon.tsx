import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import type { IconName } from '@/lib/icon-name';
import { TONES, type Tone } from '@/lib/theme';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decorative: the control or text beside it carries the name. */
export function Icon({ name, size = 20, tone = 'soft' }: IconProps): ReactNode {
  return <Feather name={name} size={size} color={TONES[tone]} aria-hidden />;
}
