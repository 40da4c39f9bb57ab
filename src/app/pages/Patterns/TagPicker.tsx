/** @file One checkbox per tag. A press saves at once. */

import type { ReactElement } from 'react';
import { XStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isCustomTag, MAX_CUSTOM_TAG_COUNT } from '../../../domain/tags/tag';
import type { LocalDate } from '../../../domain/time/localDate';
import { getTagName, type TagChoice } from '../../../services/patterns/tagReader';
import { setNightTag } from '../../../services/patterns/tagWriter';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useUserServices } from '../../context/ServicesContext';
import { getTagIcon } from './tagIcons';

type Props = { wakeDate: LocalDate; choices: TagChoice[]; onAdd: () => void; onEdit: () => void };

export function TagPicker({ wakeDate, choices, onAdd, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { store } = useUserServices();
  const { mutate: toggleTag } = useMutation({
    mutationFn: ({ tag, isSelected }: TagChoice) =>
      setNightTag(store, { wakeDate, tagId: tag.id, isSelected: !isSelected }),
  });
  const customTagCount = choices.filter(({ tag }) => isCustomTag(tag)).length;
  const isAtLimit = customTagCount >= MAX_CUSTOM_TAG_COUNT;

  return (
    <>
      <Text variant="secondary">{t('patterns.sheet.message')}</Text>
      <XStack flexWrap="wrap" columnGap={8}>
        {choices.map((choice) => (
          <Pill
            key={choice.tag.id}
            label={getTagName(choice.tag, t)}
            icon={choice.isSelected ? 'checkmark' : getTagIcon(choice.tag)}
            isSelected={choice.isSelected}
            onPress={() => toggleTag(choice)}
          />
        ))}
      </XStack>
      {isAtLimit && (
        <Text variant="caption">
          {t('patterns.sheet.limit', { maxCount: MAX_CUSTOM_TAG_COUNT })}
        </Text>
      )}
      <XStack flexWrap="wrap" justifyContent="center">
        {!isAtLimit && (
          <Button variant="link" icon="add" label={t('patterns.sheet.newTag')} onPress={onAdd} />
        )}
        {customTagCount > 0 && (
          <Button
            variant="link"
            icon="create-outline"
            label={t('patterns.sheet.editTags')}
            onPress={onEdit}
          />
        )}
      </XStack>
    </>
  );
}
