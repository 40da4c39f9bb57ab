/** @file Shows and presses the simulated notifications, and drives their permission and the background task. */

import { Fragment, type ReactElement } from 'react';

import { getLocalDate } from '../../src/domain/time/timeZone';
import { DOSE_ACTIONS } from '../../src/platform/PushService';
import type { FakePushState } from '../FakePushService';
import {
  PanelButton,
  PanelRow,
  PanelSection,
  PanelText,
  PanelToggle,
  type SectionProps,
} from './PanelControls';

const LISTED_TRIGGER_COUNT = 4;
const LISTED_NOTIFICATION_COUNT = 5;

export function NotificationSection({ controls, services }: SectionProps): ReactElement {
  const { push, clock, backgroundTask, foregroundService } = controls;
  const { permission, allowsExactAlarms, pending, displayed } = push.getState();
  const { formatRelativeDate, formatTime } = services.language.state.getState().formatter;

  /** On a phone, these settings change while the app is in the background. */
  function changeSystemSettings(changes: Partial<FakePushState>): void {
    controls.setForeground(false);
    Object.assign(push.getState(), changes);
    controls.setForeground(true);
  }

  return (
    <PanelSection title="Notifications">
      <PanelRow>
        <PanelToggle
          label="Permission denied"
          isOn={permission === 'denied'}
          onChange={(isDenied) =>
            changeSystemSettings({ permission: isDenied ? 'denied' : 'granted' })
          }
        />
        <PanelToggle
          label="Exact alarms denied"
          isOn={!allowsExactAlarms}
          onChange={(isDenied) => changeSystemSettings({ allowsExactAlarms: !isDenied })}
        />
        <PanelButton label="Run background sync" onPress={() => void backgroundTask.run()} />
      </PanelRow>
      {displayed.slice(-LISTED_NOTIFICATION_COUNT).map(({ id, title, body, hasDoseActions }) => (
        <Fragment key={id}>
          <PanelButton label={`${title}\n${body}`} onPress={() => void push.press(id)} />
          {hasDoseActions && (
            <PanelRow>
              {DOSE_ACTIONS.map((action) => (
                <PanelButton
                  key={action}
                  label={action}
                  onPress={() => void push.press(id, action)}
                />
              ))}
            </PanelRow>
          )}
        </Fragment>
      ))}
      <PanelText>
        {[
          `Foreground service: ${foregroundService.getNotification()?.title ?? 'stopped'}`,
          `Pending triggers: ${pending.length}`,
          ...pending
            .slice(0, LISTED_TRIGGER_COUNT)
            .map(
              ({ fireAt, title }) =>
                `${formatRelativeDate(getLocalDate(fireAt, clock.getTimeZone()))} ${formatTime(fireAt)}: ${title}`,
            ),
        ].join('\n')}
      </PanelText>
    </PanelSection>
  );
}
