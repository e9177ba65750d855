import { codeKind, type CodeKind } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { codeIn } from '@/lib/code-links';
import { useIsOnline } from '@/lib/connectivity';
import { CodeField } from './CodeField';

interface CodeEntryProps {
  kinds: CodeKind[];
  /** Shown for text that is none of those kinds. */
  problem: string;
  onCode: (code: string) => void;
  /** For a parent that empties the field. */
  text?: [value: string, onChange: (text: string) => void];
}

/** The way out when there is no camera. A handheld reader that types and presses Enter works too. */
export function CodeEntry({ kinds, problem, onCode, text }: CodeEntryProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const ownText = useState('');
  const [value, onChange] = text ?? ownText;
  const [rejected, setRejected] = useState<string | null>(null);

  function submit(): void {
    const code = codeIn(value);
    const isWanted = kinds.some((kind) => kind === codeKind(code));
    setRejected(isWanted ? null : value);
    if (!isWanted || !isOnline) return;
    // In a browser the sheet gives the focus back, so that a reader can type the next code.
    if (Platform.OS !== 'web') Keyboard.dismiss();
    onCode(code);
  }

  return (
    <CodeField
      label={t('points.scan.type')}
      value={value}
      error={rejected === value ? problem : undefined}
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
