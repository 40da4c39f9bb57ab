/** @file A row that opens the explanation of how patterns are found. */

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

export function MethodRow(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('patterns.method.title');
  return (
    <>
      <ListGroup>
        <ListRow
          icon="information-circle-outline"
          iconColor={colors.textSecondary}
          title={title}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text>{t('patterns.method.comparison')}</Text>
        <Text>{t('patterns.method.evidence')}</Text>
        <Text color={colors.textSecondary}>{t('patterns.method.limits')}</Text>
      </Sheet>
    </>
  );
}
