/** @file The master toggle, the export status, and one toggle per type. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { EXPORT_TYPES, IMPORT_TYPES } from '../../../domain/healthStore/dataTypes';
import { FIRST_EXPORT_DAY_COUNT } from '../../../domain/healthStore/exportPlan';
import type { SyncOverview } from '../../../services/healthStore/syncOverview';
import { SectionTitle } from '../../components/Headline';
import { ListGroup } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { useUserServices } from '../../context/ServicesContext';
import { ExportStatusCard } from './ExportStatusCard';
import { TypeToggle } from './TypeToggle';
import { useHealthStoreName } from './useHealthStore';

type Props = { overview: SyncOverview };

export function SyncToggles({ overview }: Props): ReactElement {
  const { t } = useTranslation();
  const { healthStore } = useUserServices();
  const store = useHealthStoreName();
  const { mutate: setEnabled } = useMutation({ mutationFn: healthStore.setEnabled });

  return (
    <>
      <ListGroup>
        <ToggleRow
          icon="sync-outline"
          iconColor={colors.hrv}
          title={t('healthStore.master.title', { store })}
          subtitle={t('healthStore.master.subtitle')}
          value={overview.settings.enabled}
          onChange={setEnabled}
        />
      </ListGroup>
      <ExportStatusCard lastExportTs={overview.lastExportTs} />
      <SectionTitle title={t('healthStore.exportSection', { store })} />
      <ListGroup>
        {EXPORT_TYPES.map((type) => (
          <TypeToggle key={type} type={type} overview={overview} />
        ))}
      </ListGroup>
      <Text variant="secondary" paddingHorizontal={4}>
        {t('healthStore.note', { store, dayCount: FIRST_EXPORT_DAY_COUNT })}
      </Text>
      <SectionTitle title={t('healthStore.importSection', { store })} />
      <ListGroup>
        {IMPORT_TYPES.map((type) => (
          <TypeToggle key={type} type={type} overview={overview} />
        ))}
      </ListGroup>
    </>
  );
}
