/** @file A medication with its dose, times and days. It opens the edit form. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { Medication } from '../../../domain/medications/medication';
import { parseClockTime } from '../../../domain/reminders/clockTime';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { WeekdaySummary } from '../../components/Weekdays';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasLargeText } from '../../hooks/useHasLargeText';

/** The badge and gap of a `ListRow`, which hides both when the text is large. */
const ICON_COLUMN_WIDTH = 50;

export function MedicationCard({ medication }: { medication: Medication }): ReactElement {
  const { id, name, dose, times, days, active } = medication;
  const { t } = useTranslation();
  const { formatMinuteOfDay } = useFormatter();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const scheduleText = active
    ? times.map((time) => formatMinuteOfDay(parseClockTime(time))).join(t('common.listSeparator'))
    : t('medications.paused');

  return (
    <Card
      style={{ gap: 0, paddingVertical: 4 }}
      onPress={() => navigation.navigate('EditMedication', { id })}
    >
      <ListRow
        icon={active ? 'medical-outline' : 'pause'}
        iconColor={active ? colors.breathing : colors.textSecondary}
        title={name}
        subtitle={dose ? `${dose} · ${scheduleText}` : scheduleText}
        trailing={<Icon name="chevron-forward" color={colors.textSecondary} />}
      />
      {active && (
        <YStack paddingLeft={hasLargeText ? 0 : ICON_COLUMN_WIDTH} paddingBottom={12}>
          <WeekdaySummary days={days} />
        </YStack>
      )}
    </Card>
  );
}
