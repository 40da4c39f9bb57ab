/** @file The buttons of each state of a spot check. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { SpotCheckType } from '../../../domain/spotCheck/spotCheck';
import type { SpotCheckSession } from '../../../services/spotCheck/spotCheckSession';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';

type Props = { type: SpotCheckType; session: SpotCheckSession };

export function SpotCheckActions({ type, session }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useStore(session.state);
  const startMeasurement = (): void => void session.measure(type);

  switch (state.status) {
    case 'idle':
      return <Button label={t('heart.spotCheck.start')} onPress={startMeasurement} />;
    case 'connecting':
    case 'measuring':
      return <Button variant="secondary" label={t('common.cancel')} onPress={session.cancel} />;
    case 'failed':
      return <Button label={t('common.tryAgain')} onPress={startMeasurement} />;
    case 'complete':
      return state.isSaved ? (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('heart.spotCheck.measureAgain')}
            onPress={startMeasurement}
          />
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </ButtonRow>
      ) : (
        <Button label={t('heart.spotCheck.saveAgain')} onPress={() => void session.retrySave()} />
      );
  }
}
