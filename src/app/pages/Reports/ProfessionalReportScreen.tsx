/** @file Chooses the period and content of the PDF for a health professional, and shares it. */

import { useState, type ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';

import { getProfessionalReportQuery } from '../../../services/queries/reportQueries';
import {
  loadProfessionalReport,
  type ReportOptions,
} from '../../../services/reports/professionalReport';
import { Button } from '../../components/Button';
import { Dial } from '../../components/Dial';
import { Headline } from '../../components/Headline';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useUserServices } from '../../context/ServicesContext';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { renderReportDocument } from './pdf/reportDocument';
import { ReportContentList } from './ReportContentList';
import { ReportStorageOffScreen } from './ReportStorageOffScreen';
import { useFormatContext } from './useFormatContext';

const DAY_COUNTS = [30, 90];
const DEFAULT_OPTIONS: ReportOptions = {
  dayCount: 30,
  includesMedications: false,
  includesTags: false,
};

export function ProfessionalReportScreen(): ReactElement {
  const context = useFormatContext();
  const { t } = context;
  const services = useUserServices();
  const hasConsent = useHasStorageConsent();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const { dayCount } = options;
  const query = useStoreQuery(getProfessionalReportQuery(options), [useToday()]);
  const { mutate: sharePdf, isPending: isSharing } = useMutation({
    async mutationFn() {
      // `query.data` can still hold the report of the previous options.
      const report = await loadProfessionalReport(services, options);
      const languageTag = services.language.getLanguageTag();
      const pdf = renderReportDocument(report, { ...context, languageTag });
      await services.platform.fileSharing.sharePdf(pdf);
    },
  });

  const title = t('reports.professional.title');
  if (!hasConsent) return <ReportStorageOffScreen title={title} />;

  const nightCount = query.data?.nightCount ?? null;
  return (
    <Screen
      title={title}
      hero={
        <Dial
          value={context.formatter.formatNumber(nightCount)}
          label={t('reports.professional.dial', { dayCount })}
          progress={(nightCount ?? 0) / dayCount}
        />
      }
      footer={
        <Button
          label={t('reports.professional.share')}
          icon="share-outline"
          isBusy={isSharing}
          isDisabled={query.data?.isEmpty ?? true}
          onPress={sharePdf}
        />
      }
    >
      <QueryContent query={query}>
        {({ isEmpty, breathingStudy }) => (
          <>
            <Headline
              title={t(`reports.professional.${isEmpty ? 'empty' : 'ready'}.title`)}
              message={t(`reports.professional.${isEmpty ? 'empty' : 'ready'}.message`)}
            />
            <SegmentedControl
              label={t('common.trendRange')}
              options={DAY_COUNTS.map((count) => ({
                value: count,
                label: t('common.dayCount', { count }),
              }))}
              value={dayCount}
              onChange={(count) => setOptions({ ...options, dayCount: count })}
            />
            <ReportContentList study={breathingStudy} options={options} onChange={setOptions} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
