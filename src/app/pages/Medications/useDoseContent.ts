/** @file The icon and text that describe a dose. */

import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { getIntakeTime, type Dose, type DoseStatus } from '../../../domain/medications/dose';
import { parseClockTime } from '../../../domain/reminders/clockTime';
import type { LocalDate } from '../../../domain/time/localDate';
import type { IconName } from '../../components/Icon';
import type { ListRowContent } from '../../components/ListRow';
import { useFormatter } from '../../hooks/useFormatter';

const STATUS_ICONS: Record<DoseStatus, { icon: IconName; iconColor: string }> = {
  upcoming: { icon: 'time-outline', iconColor: colors.breathing },
  pending: { icon: 'medical', iconColor: colors.accent },
  taken: { icon: 'checkmark', iconColor: colors.positive },
  skipped: { icon: 'remove', iconColor: colors.textSecondary },
  autoSkipped: { icon: 'alert', iconColor: colors.warning },
  superseded: { icon: 'globe-outline', iconColor: colors.textSecondary },
};

/** Today's log passes `today`. It adds the time of intake, and the date of another day's dose. */
export function useDoseContent(dose: Dose, today?: LocalDate): Required<ListRowContent> {
  const { t } = useTranslation();
  const { formatMinuteOfDay, formatRelativeDate, formatTime } = useFormatter();
  const { name, amount, date, time, status } = dose;
  const intakeTime = getIntakeTime(dose);
  const statusText =
    today && intakeTime !== null
      ? t('medications.status.takenAt', { time: formatTime(intakeTime) })
      : t(`medications.status.${status}`, { time: formatMinuteOfDay(parseClockTime(time)) });
  const dateText = today && date !== today ? formatRelativeDate(date) : '';
  return {
    ...STATUS_ICONS[status],
    title: name,
    subtitle: [amount, dateText, statusText].filter(Boolean).join(' · '),
  };
}
