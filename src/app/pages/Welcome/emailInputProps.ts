/** @file The keyboard and autofill settings of every email field. */

export const EMAIL_INPUT_PROPS = {
  name: 'email',
  icon: 'mail-outline',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
