/** @file Explains a study before it starts. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { StreamSupport } from '../../../domain/breathing/streamSupport';
import { Headline } from '../../components/Headline';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { RequirementNotices } from './RequirementNotices';

const TOPICS = [
  { key: 'pulse', icon: 'pulse', iconColor: colors.heartRate },
  { key: 'nights', icon: 'moon', iconColor: colors.breathing },
  { key: 'battery', icon: 'battery-charging', iconColor: colors.positive },
] as const;

type Props = { support: StreamSupport };

export function StudyIntroduction({ support }: Props): ReactElement {
  const { t } = useTranslation();
  const hasConsent = useHasStorageConsent();
  return (
    <>
      <Headline
        title={t('breathing.intro.title')}
        message={t(hasConsent ? 'breathing.intro.message' : 'breathing.intro.needsStorage')}
      />
      <RequirementNotices support={support} />
      <ListGroup>
        {TOPICS.map(({ key, ...iconProps }) => (
          <ListRow
            key={key}
            {...iconProps}
            title={t(`breathing.intro.${key}.title`)}
            subtitle={t(`breathing.intro.${key}.message`)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" paddingHorizontal={4}>
        {t('breathing.disclaimer')}
      </Text>
    </>
  );
}
