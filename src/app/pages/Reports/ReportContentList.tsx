/** @file Lists what the PDF holds, with a switch for each optional section. */

import type { ReactElement } from 'react';

import { colors, stageColors } from '../../../config/tokens';
import type { BreathingStudy } from '../../../domain/breathing/breathingStudy';
import type { ReportOptions } from '../../../services/reports/professionalReport';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { ToggleCard } from '../../components/ToggleCard';
import { getStudyVerdict } from '../Breathing/studyVerdict';
import { useFormatContext } from './useFormatContext';

type Props = {
  study: BreathingStudy | null;
  options: ReportOptions;
  onChange: (options: ReportOptions) => void;
};

export function ReportContentList({ study, options, onChange }: Props): ReactElement {
  const { t, formatter } = useFormatContext();
  const verdict = study && getStudyVerdict(study, t);
  const breathingResult = verdict
    ? t('breathing.past.result', {
        band: verdict.name,
        rate: formatter.formatNumber(study.eventsPerHour, 1),
      })
    : t('reports.pdf.noBreathing');

  return (
    <>
      <ListGroup>
        <ListRow
          icon="analytics-outline"
          iconColor={stageColors.light}
          title={t('reports.professional.trends')}
          subtitle={t('reports.professional.trendsHint')}
        />
        <ListRow
          icon="cloudy-night-outline"
          iconColor={colors.breathing}
          title={t('reports.pdf.breathing')}
          subtitle={breathingResult}
        />
      </ListGroup>
      <ToggleCard
        icon="medical-outline"
        title={t('reports.pdf.medications')}
        subtitle={t('reports.professional.medicationsHint')}
        value={options.includesMedications}
        onChange={(includesMedications) => onChange({ ...options, includesMedications })}
      />
      <ToggleCard
        icon="pricetags-outline"
        iconColor={colors.hrv}
        title={t('reports.pdf.tags')}
        subtitle={t('reports.professional.tagsHint')}
        value={options.includesTags}
        onChange={(includesTags) => onChange({ ...options, includesTags })}
      />
      <Text variant="caption" textAlign="center">
        {t('reports.professional.privacy')}
      </Text>
    </>
  );
}
