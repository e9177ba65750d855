import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/components/shared/TextField';
import { withoutLink } from '@/lib/code-links';

/** A field for a code, which also takes a pasted link. */
export function CodeField({ onChangeText, ...field }: TextFieldProps): ReactNode {
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      onChangeText={(text) => onChangeText?.(withoutLink(text))}
      {...field}
    />
  );
}
