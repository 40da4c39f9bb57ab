/** @file The interface and state of the reminder service. */

import type { NotificationChoice } from '../../data/collections/reminders';
import type { ReminderContent } from '../../domain/reminders/reminder';
import type { NotificationAccess, NotificationMessage } from '../../platform/PushService';
import type { ObservableState } from '../../types/observableState';
import type { ConsentService } from '../consent/consentService';
import type { MedicationService } from '../medications/medicationService';
import type { RingService } from '../ring/RingService';
import type { Lifecycle, UserContext } from '../UserContext';

export type ReminderContext = Pick<UserContext, 'platform' | 'store' | 'language'>;

export type ReminderDependencies = {
  consent: Pick<ConsentService, 'state'>;
  medications: MedicationService;
  ring: Pick<RingService, 'state' | 'listBatteryReadings' | 'onSyncCompleted'>;
};

export type NotificationTarget = 'Today' | 'Heart' | 'Activity' | 'Medications' | 'Ring';

export type ReminderState = {
  /** Null until the wearer has answered the offer or used a feature that needs notifications. */
  choice: NotificationChoice | null;
  /** Null until the permission was requested on this phone. */
  access: NotificationAccess | null;
  /** The target screen of a pressed notification, until `clearTarget`. */
  target: NotificationTarget | null;
};

/** Disposal leaves the triggers with the system, so that they fire while the app is not running. */
export type ReminderService = Required<Lifecycle> & {
  state: ObservableState<ReminderState>;
  /** Turns notifications on for this phone, with the system prompt if it is needed. */
  requestPermission: () => Promise<void>;
  declineOffer: () => Promise<void>;
  /** Reconciles the system's triggers with the stored data. It never rejects. */
  replan: () => Promise<void>;
  /** Displays `content` at once, in place of the last one of its kind, if notifications are on. */
  notify: (content: ReminderContent) => Promise<void>;
  handleMessage: (message: NotificationMessage) => Promise<void>;
  clearTarget: () => void;
  /** Disposes the service and removes every pending and displayed notification. */
  shutDown: () => Promise<void>;
};
