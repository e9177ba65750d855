import { CODE_LENGTHS, codeKind, type CodeKind } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { CodeField } from '@/components/points/CodeField';
import { IconButton } from '@/components/shared/IconButton';
import { useIsOnline } from '@/lib/connectivity';
import { codeIn } from '@/lib/treat-link';

export const TILL_CODES: CodeKind[] = ['person', 'redemption'];

interface TypedCodeProps {
  value: string;
  onChange: (text: string) => void;
  onCode: (code: string) => void;
}

/** The way out when there is no camera. A handheld reader that types and presses Enter works too. */
export function TypedCode({ value, onChange, onCode }: TypedCodeProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [rejected, setRejected] = useState<string | null>(null);

  function submit(): void {
    const code = codeIn(value);
    const isOurs = TILL_CODES.some((kind) => kind === codeKind(code));
    setRejected(isOurs ? null : value);
    if (!isOurs || !isOnline) return;
    // In a browser the sheet gives the focus back, so that a reader can type the next code.
    if (Platform.OS !== 'web') Keyboard.dismiss();
    onCode(code);
  }

  return (
    <CodeField
      label={t('points.scan.type')}
      value={value}
      error={rejected === value ? t('points.scan.notACode', CODE_LENGTHS) : undefined}
      enterKeyHint="go"
      blurOnSubmit={false}
      selectTextOnFocus
      onChangeText={onChange}
      onSubmitEditing={submit}
      trailing={
        <IconButton
          variant="plain"
          icon="arrow-right"
          label={t('points.scan.lookUp')}
          disabled={!isOnline}
          onPress={submit}
        />
      }
    />
  );
}
