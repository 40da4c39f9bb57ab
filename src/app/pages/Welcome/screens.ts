/** @file The screens before sign-in, by route name. */

import { PasswordResetScreen } from './PasswordResetScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const welcomeScreens = {
  Welcome: WelcomeScreen,
  CreateAccount: SignUpScreen,
  PasswordReset: PasswordResetScreen,
};
