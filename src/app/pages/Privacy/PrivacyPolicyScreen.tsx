/** @file The privacy policy. It uses no user service, so it also opens before sign-in. */

import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/Headline';
import { IconBadge } from '../../components/Icon';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';

export function PrivacyPolicyScreen(): ReactElement {
  const { t } = useTranslation();
  const policy = t('privacy.policy', { returnObjects: true });

  return (
    <Screen title={policy.title}>
      <Card>
        <IconBadge name="shield-checkmark-outline" color={colors.positive} />
        <Text variant="bodyStrong">{policy.summary}</Text>
      </Card>
      {policy.sections.map(({ title, paragraphs }) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color={colors.textSecondary} lineHeight={24}>
              {paragraph}
            </Text>
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
