/** @file Lists the wearer's own tags, and removes one after confirmation. */

import { useState, type ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { CustomTag } from '../../../domain/tags/tag';
import { removeCustomTag } from '../../../services/patterns/tagWriter';
import { Button, IconButton } from '../../components/Button';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useUserServices } from '../../context/ServicesContext';

type Props = { tags: CustomTag[]; onDone: () => void };

export function CustomTagList({ tags, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { store } = useUserServices();
  const [selectedTag, setSelectedTag] = useState<CustomTag | null>(null);
  const { mutate: removeTag, isPending } = useMutation({
    mutationFn: (tagId: string) => removeCustomTag(store, tagId),
    onSuccess: onDone,
  });

  if (selectedTag) {
    return (
      <>
        <Text color={colors.textSecondary} marginBottom={8}>
          {t('patterns.sheet.removeMessage', { name: selectedTag.name })}
        </Text>
        <Button
          label={t('patterns.sheet.confirmRemove')}
          variant="destructive"
          isBusy={isPending}
          onPress={() => removeTag(selectedTag.id)}
        />
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={() => setSelectedTag(null)}
        />
      </>
    );
  }

  return (
    <>
      <ListGroup>
        {tags.map((tag) => (
          <ListRow
            key={tag.id}
            title={tag.name}
            trailing={
              <IconButton
                label={t('patterns.sheet.remove', { name: tag.name })}
                icon="trash-outline"
                color={colors.error}
                onPress={() => setSelectedTag(tag)}
              />
            }
          />
        ))}
      </ListGroup>
      <Button label={t('common.done')} variant="secondary" onPress={onDone} />
    </>
  );
}
