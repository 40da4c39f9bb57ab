/** @file Names what wrote an answer and offers to report it. */

import { useState, type ReactElement } from 'react';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors, sizes } from '../../../config/tokens';
import type { ReportableAnswer } from '../../../domain/insight/insightReport';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { ReportSheet } from './ReportSheet';

type Props = { answer: ReportableAnswer; reportIds: readonly string[] };

export function AnswerFooter({ answer, reportIds }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <XStack alignItems="center" minHeight={sizes.touchTarget} marginTop={-10} marginRight={-10}>
      <Text variant="caption" flex={1}>
        {t(`insight.sources.${answer.source}`)}
      </Text>
      {reportIds.includes(answer.id) ? (
        <Text variant="caption" color={colors.warning} paddingHorizontal={10}>
          {t('insight.report.reported')}
        </Text>
      ) : (
        <IconButton
          label={t('insight.report.action')}
          icon="flag-outline"
          color={colors.muted}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ReportSheet answer={answer} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </XStack>
  );
}
