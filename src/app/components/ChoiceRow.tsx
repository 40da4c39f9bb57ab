/** @file A list row that is a radio button. */

import type { ReactElement } from 'react';

import { colors } from '../../config/tokens';
import { Icon } from './Icon';
import { ListRow, type ListRowContent } from './ListRow';
import { Touchable } from './Touchable';

type Props = ListRowContent & { isSelected: boolean; onSelect: () => void };

export function ChoiceRow({ isSelected, onSelect, ...content }: Props): ReactElement {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" color={colors.accent} size={24} />
  ) : (
    <Icon name="ellipse-outline" color={colors.textSecondary} size={24} />
  );
  return (
    <Touchable
      role="radio"
      aria-label={content.title}
      aria-checked={isSelected}
      accessibilityHint={content.subtitle}
      onPress={() => onSelect()}
    >
      <ListRow {...content} trailing={indicator} />
    </Touchable>
  );
}
