/** @file Asks why the wearer reports an answer, and saves the report. */

import { useState, type ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  REPORT_REASONS,
  type ReportableAnswer,
  type ReportReason,
} from '../../../domain/insight/insightReport';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListGroup } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useUserServices } from '../../context/ServicesContext';

type Props = { answer: ReportableAnswer; isOpen: boolean; onClose: () => void };

export function ReportSheet({ answer, isOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { insight } = useUserServices();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const report = useMutation({
    mutationFn: (reason: ReportReason) => insight.reportAnswer(answer, reason),
    onSuccess() {
      onClose();
      showToast('success', t('insight.report.saved'));
    },
  });

  return (
    <Sheet title={t('insight.report.action')} isOpen={isOpen} onClose={onClose}>
      <Text variant="secondary">{t('insight.report.message')}</Text>
      <ListGroup>
        {REPORT_REASONS.map((reason) => (
          <ChoiceRow
            key={reason}
            title={t(`insight.report.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onSelect={() => setSelectedReason(reason)}
          />
        ))}
      </ListGroup>
      <Button
        label={t('insight.report.send')}
        isBusy={report.isPending}
        isDisabled={selectedReason === null}
        onPress={() => selectedReason && report.mutate(selectedReason)}
      />
    </Sheet>
  );
}
