/** @file Edits the flow and symptoms of one date. */

import { useState, type ReactElement } from 'react';
import { XStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  SELECTABLE_FLOWS,
  SYMPTOMS,
  type CycleEntry,
  type Flow,
} from '../../../domain/cycle/cycleEntry';
import type { LocalDate } from '../../../domain/time/localDate';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useUserServices } from '../../context/ServicesContext';

type Props = { date: LocalDate; entry: CycleEntry | null; onDone: () => void };

export function EntryForm({ date, entry, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { cycle, platform } = useUserServices();
  const [flow, setFlow] = useState<Flow | null>(entry?.flow ?? null);
  const [symptoms, setSymptoms] = useState(entry?.symptoms ?? []);
  const saveRequest = useMutation({
    mutationFn: () => cycle.saveEntry({ id: date, flow: flow ?? 'none', symptoms }),
    onSuccess() {
      platform.playHaptic('success');
      onDone();
    },
  });
  const removeRequest = useMutation({
    mutationFn: () => cycle.removeEntry(date),
    onSuccess: onDone,
  });

  function toggleSymptom(symptom: string): void {
    setSymptoms((selected) =>
      selected.includes(symptom)
        ? selected.filter((other) => other !== symptom)
        : [...selected, symptom],
    );
  }

  return (
    <>
      {entry?.importedFrom && (
        <Text variant="secondary">
          {t(`cycle.entry.${entry.flow === 'unspecified' ? 'importedWithoutFlow' : 'imported'}`, {
            store: t(`healthStore.names.${entry.importedFrom}`),
          })}
        </Text>
      )}
      <Text variant="bodyStrong">{t('cycle.entry.flow')}</Text>
      <SegmentedControl<Flow>
        label={t('cycle.entry.flow')}
        options={SELECTABLE_FLOWS.map((value) => ({ value, label: t(`cycle.flows.${value}`) }))}
        value={flow}
        onChange={setFlow}
      />
      <Text variant="bodyStrong" marginTop={8}>
        {t('cycle.entry.symptoms')}
      </Text>
      <XStack flexWrap="wrap" columnGap={8} marginTop={-4} marginBottom={8}>
        {SYMPTOMS.map((symptom) => (
          <Pill
            key={symptom}
            label={t(`cycle.symptoms.${symptom}`)}
            isSelected={symptoms.includes(symptom)}
            onPress={() => toggleSymptom(symptom)}
          />
        ))}
      </XStack>
      <Button
        label={t('common.save')}
        isDisabled={flow === null && symptoms.length === 0}
        isBusy={saveRequest.isPending}
        onPress={saveRequest.mutate}
      />
      {entry && (
        <Button
          label={t('cycle.entry.remove')}
          variant="destructive"
          isBusy={removeRequest.isPending}
          onPress={removeRequest.mutate}
        />
      )}
    </>
  );
}
