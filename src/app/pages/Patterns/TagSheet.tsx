/** @file The sheet that tags one evening and manages the wearer's own tags. */

import { useState, type ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isCustomTag, tagFormSchema } from '../../../domain/tags/tag';
import { addDays, type LocalDate } from '../../../domain/time/localDate';
import type { TagChoice } from '../../../services/patterns/tagReader';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../hooks/useFormatter';
import { CustomTagList } from './CustomTagList';
import { NewTagForm } from './NewTagForm';
import { TagPicker } from './TagPicker';
import { useTagChoices } from './useTagChoices';

const TITLE_KEYS = {
  pick: 'patterns.sheet.title',
  add: 'patterns.sheet.newTag',
  edit: 'patterns.sheet.ownTags',
} as const;

type Props = { wakeDate: LocalDate; isOpen: boolean; onClose: () => void };

export function TagSheet({ wakeDate, isOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const query = useTagChoices(wakeDate);
  const [mode, setMode] = useState<keyof typeof TITLE_KEYS>('pick');
  // The sheet's content unmounts when it closes, so the typed name is kept here.
  const form = useForm({ resolver: zodResolver(tagFormSchema), defaultValues: { name: '' } });
  const date = formatDate(addDays(wakeDate, -1), 'weekdayMonthDay');
  const showPicker = (): void => setMode('pick');

  function closeSheet(): void {
    showPicker();
    onClose();
  }

  function renderContent(choices: TagChoice[]): ReactElement {
    const customTags = choices.map(({ tag }) => tag).filter(isCustomTag);
    if (mode === 'add') return <NewTagForm form={form} wakeDate={wakeDate} onDone={showPicker} />;
    if (mode === 'edit') return <CustomTagList tags={customTags} onDone={showPicker} />;
    return (
      <>
        <TagPicker
          wakeDate={wakeDate}
          choices={choices}
          onAdd={() => setMode('add')}
          onEdit={() => setMode('edit')}
        />
        <Button label={t('common.done')} variant="secondary" onPress={closeSheet} />
      </>
    );
  }

  return (
    <Sheet title={t(TITLE_KEYS[mode], { date })} isOpen={isOpen} onClose={closeSheet}>
      <QueryContent query={query}>{renderContent}</QueryContent>
    </Sheet>
  );
}
