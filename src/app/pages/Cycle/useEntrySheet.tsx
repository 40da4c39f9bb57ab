/** @file The sheet in which a date is logged. It opens once that date's stored entry is read. */

import { useState, type ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';

import type { CycleEntry } from '../../../domain/cycle/cycleEntry';
import type { LocalDate } from '../../../domain/time/localDate';
import { loadEntry } from '../../../services/cycle/cycleReader';
import { Sheet } from '../../components/Sheet';
import { useUserServices } from '../../context/ServicesContext';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import { EntryForm } from './EntryForm';

type EntrySheet = { sheet: ReactElement | null; openSheet: (date: LocalDate) => void };

/** `formKey` resets the form each time the sheet opens. */
type Selection = { date: LocalDate; entry: CycleEntry | null; formKey: number };

export function useEntrySheet(): EntrySheet {
  const { store } = useUserServices();
  const formatRelativeDate = useRelativeDate();
  // The selection outlasts `isOpen`, so that the sheet keeps its content while it fades out.
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const { mutate: openSheet } = useMutation({
    mutationFn: (date: LocalDate) => loadEntry(store, date),
    onSuccess(entry, date) {
      setSelection((previous) => ({ date, entry, formKey: (previous?.formKey ?? 0) + 1 }));
      setIsOpen(true);
    },
  });

  const sheet = selection && (
    <Sheet title={formatRelativeDate(selection.date)} isOpen={isOpen} onClose={closeSheet}>
      <EntryForm
        key={selection.formKey}
        date={selection.date}
        entry={selection.entry}
        onDone={closeSheet}
      />
    </Sheet>
  );
  return { sheet, openSheet };
}
