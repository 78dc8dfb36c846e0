import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { BrowserDevices } from '../services/createBrowserDevices';

/** Shows what the phone's system would: transfer notices and the page that the app last opened. */
export function SystemActivity({ phone }: Pick<BrowserDevices, 'phone'>): ReactNode {
  const { transferNotifier } = phone.services;
  const { activeNotices } = useStore(transferNotifier.state);
  const lastPage = useStore(phone.openedPages).pages.at(-1);
  return (
    <>
      {activeNotices.map(({ transferId, bookTitle, statusText, fraction, cancelLabel }) => (
        <div key={transferId} className="panel phone-panel" data-testid="Transfer notice">
          <h2>Lock screen</h2>
          <span className="notice-text">{`${bookTitle}: ${statusText}`}</span>
          <progress aria-label={bookTitle} value={fraction} />
          <button onClick={() => transferNotifier.pressCancel(transferId)}>{cancelLabel}</button>
        </div>
      ))}
      {lastPage !== undefined && <p role="status">A phone would have opened: {lastPage}</p>}
    </>
  );
}
