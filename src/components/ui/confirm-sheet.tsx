import { type ReactNode, useState } from 'react';

import { toApiError } from '@/api/api-error';
import { Banner } from '@/components/ui/banner';
import { Button, WriteButton } from '@/components/ui/button';
import { Sheet, type SheetControls } from '@/components/ui/sheet';
import { showError } from '@/utils/feedback';

interface ConfirmSheetProps extends SheetControls {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Set for an action that needs no server. */
  worksOffline?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown> | void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Go back',
  isDestructive,
  worksOffline,
  onConfirm,
  children,
  isOpen,
  onClose,
}: ConfirmSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');
  const ConfirmButton = worksOffline ? Button : WriteButton;

  function handleFailure(error: unknown) {
    const apiError = toApiError(error);
    if (!apiError.isConflict) return setErrorMessage(apiError.message);
    showError(apiError);
    onClose();
  }

  async function confirm() {
    setIsConfirming(true);
    setErrorMessage('');
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      handleFailure(error);
    }
    setIsConfirming(false);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      subtitle={message}
      isLocked={isConfirming}
      onClose={onClose}
      onDismissed={() => setErrorMessage('')}
      footer={
        <>
          {errorMessage !== '' && <Banner tone="danger" message={errorMessage} />}
          <ConfirmButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isConfirming}
            onPress={confirm}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            isDisabled={isConfirming}
            onPress={onClose}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
