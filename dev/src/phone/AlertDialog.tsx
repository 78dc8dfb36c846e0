import type { ReactNode } from 'react';
import type { OpenDialog } from '../../../test/fakes/createFakeDialogs';

export function AlertDialog({ dialog }: { dialog: OpenDialog }): ReactNode {
  return (
    <div className="alert-overlay">
      <div className="alert" role="alertdialog" aria-label={dialog.title}>
        <strong>{dialog.title}</strong>
        <p>{dialog.message}</p>
        <div className="alert-buttons">
          <button onClick={() => dialog.answerDialog(false)}>{dialog.cancelLabel}</button>
          <button
            className={dialog.isDestructive ? 'destructive' : 'primary'}
            onClick={() => dialog.answerDialog(true)}
          >
            {dialog.confirmLabel}
          </button>
        </div>
      </div>
    </div>
  );
}
