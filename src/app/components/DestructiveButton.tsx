/** @file A red button that runs its action after a confirmation. The sheet stays open if the action fails. */

import { useState, type ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

type Props = {
  label: string;
  confirmation: { title: string; message: string; confirmLabel: string };
  runAction: () => Promise<void>;
  onSuccess?: () => void;
};

export function DestructiveButton({
  label,
  confirmation,
  runAction,
  onSuccess,
}: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useMutation({
    mutationFn: runAction,
    onSuccess() {
      setIsConfirming(false);
      onSuccess?.();
    },
  });

  return (
    <>
      <Button label={label} variant="destructive" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        {...confirmation}
        isOpen={isConfirming}
        isBusy={request.isPending}
        onConfirm={request.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
