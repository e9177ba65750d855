import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { STACK_OPTIONS } from '@/components/navigation/stack-options';

export default function SignedOutLayout(): ReactNode {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
