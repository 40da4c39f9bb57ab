/** @file The panel's sections, from top to bottom. */

import { BreathingSection } from './BreathingSection';
import { ClockSection } from './ClockSection';
import { ErrorSection } from './ErrorSection';
import { HealthStoreSection } from './HealthStoreSection';
import { LocationSection } from './LocationSection';
import { LoginSection } from './LoginSection';
import { NotificationSection } from './NotificationSection';
import { PhoneSection } from './PhoneSection';
import { RingSection } from './RingSection';
import { WearerSection } from './WearerSection';

export const PANEL_SECTIONS = [
  LoginSection,
  ClockSection,
  NotificationSection,
  RingSection,
  WearerSection,
  BreathingSection,
  PhoneSection,
  LocationSection,
  HealthStoreSection,
  ErrorSection,
];
