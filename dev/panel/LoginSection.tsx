/** @file Shows the test logins and signs in with them. */

import type { ReactElement } from 'react';

import type { Credentials } from '../../src/domain/account/credentials';
import { TEST_LOGINS } from '../seed/testLogins';
import { PanelButton, PanelRow, PanelSection, PanelText, type SectionProps } from './PanelControls';

export function LoginSection({ services }: SectionProps): ReactElement {
  const isSignedOut = services.session.getState().userServices === null;

  function signIn(credentials: Credentials): void {
    services.auth
      .signIn(credentials)
      .catch((error: unknown) => services.platform.logError('sign in', error));
  }

  return (
    <PanelSection title="Test logins">
      {Object.values(TEST_LOGINS).map(({ label, email, password }) => (
        <PanelRow key={email}>
          {isSignedOut && (
            <PanelButton label="Use login" onPress={() => signIn({ email, password })} />
          )}
          <PanelText>{`${label}\n${email} · ${password}`}</PanelText>
        </PanelRow>
      ))}
    </PanelSection>
  );
}
