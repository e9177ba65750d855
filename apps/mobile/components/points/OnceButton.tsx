import { useState, type ComponentProps, type ReactNode } from 'react';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { useUnconfirmed } from '@/stores/unconfirmed';
import { UnconfirmedCard } from './UnconfirmedCard';

interface OnceButtonProps<Answer> extends ComponentProps<typeof SubmitButton> {
  /** The topic that the write gives to `sendOnce`. */
  topic: string;
  /** Gets the answer when "Try again" succeeds. */
  onConfirmed: (answer: Answer) => void;
}

/** The button of a `sendOnce` write. An unconfirmed one takes its place, so it is not entered twice. */
export function OnceButton<Answer>({
  topic,
  onConfirmed,
  write,
  onPress,
  ...button
}: OnceButtonProps<Answer>): ReactNode {
  const [kept] = useUnconfirmed(topic);
  // Once the card has taken over, the first try's "try again" is no longer true.
  const [retried, setRetried] = useState<{ failure: string | null } | null>(null);
  if (kept && !retried) setRetried({ failure: null });
  if (kept) {
    return (
      <UnconfirmedCard
        kept={kept}
        onConfirmed={onConfirmed}
        onRefused={(failure) => setRetried({ failure })}
      />
    );
  }
  return (
    <SubmitButton
      {...button}
      write={{ ...write, ...retried }}
      onPress={() => {
        setRetried(null);
        onPress?.();
      }}
    />
  );
}
