/** @file Asks for confirmation before an action that cannot be undone. */

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../config/tokens';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  isOpen: boolean;
  isBusy?: boolean;
  variant?: 'destructive' | 'primary';
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isOpen,
  isBusy,
  variant = 'destructive',
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <Text color={colors.textSecondary} marginBottom={8}>
        {message}
      </Text>
      {children}
      <Button label={confirmLabel} variant={variant} isBusy={isBusy} onPress={onConfirm} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
