/** @file What the heart rate and inactivity checks share. */

import type { ReminderService } from '../reminders/ReminderService';
import type { RingService } from '../ring/RingService';
import type { UserContext } from '../UserContext';
import type { WorkoutRecorder } from '../workout/WorkoutRecorder';
import type { StepMonitor } from './stepMonitor';

export type AlertUserContext = Pick<UserContext, 'platform' | 'store' | 'samples'>;

export type AlertDependencies = {
  ring: RingService;
  workout: Pick<WorkoutRecorder, 'state'>;
  reminders: Pick<ReminderService, 'notify'>;
};

export type AlertContext = AlertUserContext & AlertDependencies & { steps: StepMonitor };
