/** @file Adds a tag by name and applies it to the evening. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_TAG_NAME_LENGTH } from '../../../domain/tags/tag';
import type { LocalDate } from '../../../domain/time/localDate';
import { findOrCreateTag, setNightTag } from '../../../services/patterns/tagWriter';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useUserServices } from '../../context/ServicesContext';

type Props = { form: UseFormReturn<{ name: string }>; wakeDate: LocalDate; onDone: () => void };

export function NewTagForm({ form, wakeDate, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const services = useUserServices();
  const { mutate: addTag, isPending } = useMutation({
    // Mutations of one scope run in sequence, so a repeated submission finds the first one's tag.
    scope: { id: 'addTag' },
    async mutationFn(name: string) {
      const tagId = await findOrCreateTag(services, name);
      await setNightTag(services.store, { wakeDate, tagId, isSelected: true });
    },
    onSuccess() {
      form.reset();
      onDone();
    },
  });
  const submitForm = (): void => void form.handleSubmit(({ name }) => addTag(name))();

  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t('patterns.sheet.name')}
        icon="pricetag-outline"
        errorMessage={t('patterns.sheet.nameError', { maxLength: MAX_TAG_NAME_LENGTH })}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('patterns.sheet.add')} isBusy={isPending} onPress={submitForm} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onDone} />
    </>
  );
}
