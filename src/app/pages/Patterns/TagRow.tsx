/** @file A list row that names a night's tags and opens the sheet that edits them. */

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { LocalDate } from '../../../domain/time/localDate';
import { getTagName } from '../../../services/patterns/tagReader';
import { ListRow } from '../../components/ListRow';
import { TagSheet } from './TagSheet';
import { useTagChoices } from './useTagChoices';

type Props = { wakeDate: LocalDate; title?: string; hasChevron?: boolean };

export function TagRow({ wakeDate, title, hasChevron = true }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const names = (useTagChoices(wakeDate).data ?? [])
    .filter(({ isSelected }) => isSelected)
    .map(({ tag }) => getTagName(tag, t));
  const isTagged = names.length > 0;

  return (
    <>
      <ListRow
        icon="pricetags-outline"
        iconColor={isTagged ? colors.accent : colors.textSecondary}
        title={title ?? t('patterns.tagEveningBefore')}
        subtitle={isTagged ? names.join(t('common.listSeparator')) : t('patterns.noTags')}
        trailing={hasChevron ? undefined : null}
        onPress={() => setIsOpen(true)}
      />
      <TagSheet wakeDate={wakeDate} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
