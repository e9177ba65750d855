import { LENGTHS } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/shared/TextField';
import { useTypedEmail } from '@/stores/typed-email';

type FieldProps = Omit<TextFieldProps, 'label'>;

export function EmailField(props: FieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      onChangeText={(email) => {
        useTypedEmail.setState({ email });
        props.onChangeText?.(email);
      }}
    />
  );
}

export function NewPasswordField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      password
      autoComplete="new-password"
      hint={t('account.passwordHint', { min: LENGTHS.password.min })}
      {...props}
    />
  );
}
