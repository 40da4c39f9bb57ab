/** @file The keyboard and autofill settings of every email field. */

export const EMAIL_INPUT_PROPS = {
  name: 'email',
  icon: 'mail-outline',
  inputMode: 'email',
  autoComplete: 'email',
  // iOS saves and fills a password only together with a username field.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
