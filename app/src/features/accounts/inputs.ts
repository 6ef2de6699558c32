import { PASSWORD_LENGTH } from '@sqo/domain/accounts';
import type { FieldProps } from '../../ui/Field';

export const emailInput = {
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'email',
  // Lets iOS pair the address with a saved password.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies FieldProps;

export const passwordInput = {
  label: 'Password',
  secret: true,
  autoComplete: 'current-password',
  enterKeyHint: 'done',
} satisfies FieldProps;

export const newPasswordInput = {
  ...passwordInput,
  autoComplete: 'new-password',
  hint: `At least ${PASSWORD_LENGTH.min} characters.`,
} satisfies FieldProps;
