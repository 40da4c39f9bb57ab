/** @file The state of the scan: its headline, the rings found, and any problem. */

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { getConnectionProblem } from '../../../ring/connectionProblem';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { ListGroup } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { BluetoothNotice } from './BluetoothNotice';
import { DiscoveredRingRow } from './DiscoveredRingRow';
import type { PairingControls } from './usePairing';

function getPhase({
  scan,
  pendingRing,
}: PairingControls): 'connecting' | 'scanning' | 'choose' | 'notFound' {
  if (pendingRing) return 'connecting';
  if (scan.status === 'scanning') return 'scanning';
  return scan.rings.length > 0 ? 'choose' : 'notFound';
}

function PairingError({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  const problem = getConnectionProblem(error);
  useAnnouncement(t(problem ? `ring.problems.${problem}.title` : 'ring.pair.failed.title'));
  return problem ? (
    <BluetoothNotice problem={problem} />
  ) : (
    <Notice
      icon="alert-circle-outline"
      iconColor={colors.warning}
      {...t('ring.pair.failed', { returnObjects: true })}
    />
  );
}

export function ScanResults(props: PairingControls): ReactElement {
  const { t } = useTranslation();
  const { scan, pendingRing, error, pairRing, restartScan } = props;
  if (scan.status !== 'scanning' && scan.status !== 'finished') {
    return <BluetoothNotice isPrimary problem={scan.status} onRetry={restartScan} />;
  }

  const phase = getPhase(props);
  return (
    <>
      {error ? (
        <PairingError error={error} />
      ) : (
        <Headline
          title={t(`ring.pair.${phase}.title`, { name: pendingRing?.name })}
          message={t(`ring.pair.${phase}.message`)}
        />
      )}
      {scan.rings.length > 0 && (
        <ListGroup>
          {scan.rings.map((ring) => (
            <DiscoveredRingRow
              key={ring.bleId}
              ring={ring}
              pendingBleId={pendingRing?.bleId}
              onPress={() => pairRing(ring)}
            />
          ))}
        </ListGroup>
      )}
      {phase === 'scanning' && scan.rings.length === 0 && (
        <ActivityIndicator aria-hidden color={colors.accent} />
      )}
      {(phase === 'choose' || phase === 'notFound') && (
        <Button
          label={t('ring.pair.searchAgain')}
          variant={phase === 'notFound' ? 'primary' : 'secondary'}
          onPress={restartScan}
        />
      )}
    </>
  );
}
