export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface DialogService {
  /** Shows a modal alert and resolves with true when the user confirms. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}
