/** @file The chat about one night. */

import type { ReactElement } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '../../components/screen/Screen';

export function InsightScreen({
  route,
}: StaticScreenProps<{ sleepSessionId: string }>): ReactElement {
  return <Screen sky="night" title={route.params.sleepSessionId} />;
}
