/** @file "What left this phone": the latest uploads, grouped by the minute of each. */

import type { ReactElement } from 'react';
import { XStack } from '@tamagui/stacks';
import { groups, sum } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { UploadLogEntry } from '../../../data/account/uploadLog';
import { getLocalDate } from '../../../domain/time/timeZone';
import { MS_PER_MINUTE } from '../../../domain/time/units';
import { getUploadLogQuery } from '../../../services/queries/accountQueries';
import { Card, CardHeader } from '../../components/Card';
import { Divider } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { ListScreen } from '../../components/screen/ListScreen';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useTimeZone } from '../../hooks/useNow';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import { useStoreQuery } from '../../hooks/useStoreQuery';

type UploadCardProps = { ts: number; entries: UploadLogEntry[]; timeZone: string };

function UploadCard({ ts, entries, timeZone }: UploadCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatTime } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const labelsByKind: Record<string, string> = t('storage.uploadKinds', { returnObjects: true });

  return (
    <Card style={{ gap: 8 }}>
      <CardHeader
        icon="cloud-upload"
        iconColor={colors.breathing}
        title={`${formatRelativeDate(getLocalDate(ts, timeZone))} · ${formatTime(ts)}`}
        trailing={
          <Text variant="secondary">
            {t('privacy.uploadLog.itemCount', { count: sum(entries, ({ count }) => count) })}
          </Text>
        }
      />
      <Divider />
      {entries.map(({ kind, count }) => (
        <XStack key={kind} gap={12}>
          <Text variant="secondary" color={colors.text} flex={1}>
            {labelsByKind[kind] ?? labelsByKind.other}
          </Text>
          <Text variant="secondary" hasTabularDigits>
            {formatNumber(count)}
          </Text>
        </XStack>
      ))}
    </Card>
  );
}

export function UploadLogScreen(): ReactElement {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const query = useStoreQuery(getUploadLogQuery());

  return (
    <ListScreen
      title={t('privacy.uploadLog.title')}
      items={groups(query.data ?? [], ({ ts }) => ts - (ts % MS_PER_MINUTE))}
      getItemKey={([ts]) => String(ts)}
      renderItem={([ts, entries]) => <UploadCard ts={ts} entries={entries} timeZone={timeZone} />}
    >
      <Text variant="secondary">{t('privacy.uploadLog.description')}</Text>
      <QueryContent query={query}>
        {(entries) =>
          entries.length === 0 && (
            <Notice
              icon="lock-closed-outline"
              iconColor={colors.positive}
              title={t('privacy.uploadLog.empty.title')}
              message={t('privacy.uploadLog.empty.message')}
            />
          )
        }
      </QueryContent>
    </ListScreen>
  );
}
