import { useState } from 'react';
import { ButtonRow } from './ButtonRow';
import { ConfirmDialog, type Confirmation } from './ConfirmDialog';

interface DestructiveRowProps extends Confirmation {
  label: string;
  onConfirm(): Promise<unknown>;
}

/** A row that runs `onConfirm` after a confirmation dialog, which shows the progress. */
export function DestructiveRow({
  label,
  onConfirm,
  ...confirmation
}: DestructiveRowProps) {
  const [status, setStatus] = useState<'idle' | 'confirming' | 'running'>(
    'idle',
  );

  async function runAction() {
    setStatus('running');
    try {
      await onConfirm();
    } finally {
      setStatus('idle');
    }
  }

  function cancelAction() {
    if (status === 'confirming') {
      setStatus('idle');
    }
  }

  return (
    <>
      <ButtonRow
        tone="danger"
        icon={confirmation.icon}
        title={label}
        trailingIcon={null}
        onPress={() => setStatus('confirming')}
      />
      {status !== 'idle' && (
        <ConfirmDialog
          {...confirmation}
          isBusy={status === 'running'}
          onConfirm={runAction}
          onCancel={cancelAction}
        />
      )}
    </>
  );
}
