import { countCharacters } from '@breakfast/contract';
import { useId, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { TONES } from '@/lib/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Longer text stays in the field, for the schema to refuse. */
  maxCharacters?: number;
  password?: boolean;
  /** One line of text that wraps when it is long. Enter still submits it. */
  wraps?: boolean;
  /** A control inside the field's right end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  maxCharacters,
  password = false,
  wraps = false,
  trailing,
  className = '',
  ...input
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const noteId = useId();
  const [isRevealed, setRevealed] = useState(false);
  const count = maxCharacters ? countCharacters(input.value.trim()) : 0;

  return (
    <View className={`gap-1.5 ${className}`}>
      <AppText variant="captionStrong" tone="soft" aria-hidden>
        {label}
      </AppText>
      <View className="justify-center">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={TONES.muted}
          secureTextEntry={password && !isRevealed}
          {...(password && { autoCapitalize: 'none', autoCorrect: false })}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          // The field grows with its text. iOS then scrolls the page to keep the cursor in view.
          scrollEnabled={!input.multiline && !wraps}
          // A line height pushes a single line off centre on iOS.
          className={`rounded-md border bg-white py-3 pl-3.5 font-regular text-ink ${input.multiline || wraps ? 'web:[field-sizing:content]' : ''} ${error ? 'border-danger web:outline-danger' : 'border-outline web:outline-action'} ${input.multiline ? 'min-h-28 text-lg' : 'min-h-12 text-[1rem] web:text-lg'} ${password || trailing ? 'pr-12' : 'pr-3.5'}`}
          // A browser would blur the field after the form has focused it to show its error.
          {...(Platform.OS === 'web' && { blurOnSubmit: false })}
          {...input}
          {...(wraps && {
            multiline: true,
            // Only with this does a browser submit a field of several lines.
            blurOnSubmit: true,
            onChangeText: (text) => input.onChangeText?.(text.replace(/\s*[\r\n]\s*/g, ' ')),
          })}
        />
        <View className="absolute right-0.5">
          {password ? (
            <IconButton
              variant="plain"
              icon={isRevealed ? 'eye-off' : 'eye'}
              label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              onPress={() => setRevealed(!isRevealed)}
            />
          ) : (
            trailing
          )}
        </View>
      </View>
      {Boolean(error || hint || maxCharacters) && (
        <View className="flex-row gap-3">
          <View id={noteId} className="flex-1">
            <FieldError message={error} />
            {!error && hint && (
              <AppText variant="caption" tone="muted">
                {hint}
              </AppText>
            )}
          </View>
          {maxCharacters !== undefined && (
            <AppText variant="caption" tone={count > maxCharacters ? 'danger' : 'muted'}>
              {`${count}/${maxCharacters}`}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}
