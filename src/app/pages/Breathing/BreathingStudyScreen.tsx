/** @file One past breathing study. */

import type { ReactElement } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getBreathingStudyQuery } from '../../../services/queries/breathingQueries';
import { Headline } from '../../components/Headline';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { StudyDial } from './StudyDial';
import { StudyResult } from './StudyResult';

type Props = StaticScreenProps<{ studyId: string }>;

export function BreathingStudyScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { studyId } = route.params;
  const query = useStoreQuery(getBreathingStudyQuery(studyId));
  return (
    <Screen
      title={t('breathing.title')}
      sky="night"
      hero={query.data && <StudyDial study={query.data} />}
    >
      <QueryContent query={query}>
        {(study) =>
          study ? <StudyResult study={study} /> : <Headline title={t('breathing.past.noResult')} />
        }
      </QueryContent>
    </Screen>
  );
}
