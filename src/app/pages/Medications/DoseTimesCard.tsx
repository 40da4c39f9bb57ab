/** @file Edits the times of day of a medication. */

import type { ReactElement } from 'react';
import { XStack, YStack } from '@tamagui/stacks';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { colors, sizes } from '../../../config/tokens';
import {
  MEDICATION_LIMITS,
  suggestNextTime,
  type MedicationFields,
} from '../../../domain/medications/medication';
import { formatClockTime, parseClockTime } from '../../../domain/reminders/clockTime';
import { Button, IconButton } from '../../components/Button';
import { Card, CardHeader } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { TimeField } from '../../components/TimeField';

export function DoseTimesCard({ control }: { control: Control<MedicationFields> }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value: times, onChange },
    fieldState,
  } = useController({ control, name: 'times' });

  return (
    <Card>
      <CardHeader icon="alarm" title={t('medications.form.times')} />
      {times.map((time, index) => (
        // The count in the key closes an open picker, which would otherwise move to another time.
        <XStack key={`${index}/${times.length}`}>
          <YStack flex={1}>
            <TimeField
              label={t('medications.form.time', { number: index + 1 })}
              minuteOfDay={parseClockTime(time)}
              onChange={(minuteOfDay) => onChange(times.with(index, formatClockTime(minuteOfDay)))}
            />
          </YStack>
          {times.length > 1 && (
            <YStack height={sizes.control} justifyContent="center" marginRight={-10}>
              <IconButton
                icon="close-circle"
                color={colors.textSecondary}
                label={t('medications.form.removeTime', { number: index + 1 })}
                onPress={() => onChange(times.toSpliced(index, 1))}
              />
            </YStack>
          )}
        </XStack>
      ))}
      {fieldState.invalid && <ErrorText message={t('medications.form.timesError')} />}
      {times.length < MEDICATION_LIMITS.timeCount && (
        <Button
          variant="link"
          icon="add"
          label={t('medications.form.addTime')}
          onPress={() => onChange([...times, suggestNextTime(times)])}
        />
      )}
    </Card>
  );
}
