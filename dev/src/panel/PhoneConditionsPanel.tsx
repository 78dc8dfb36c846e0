import type { PurchaseOutcome } from '@reader/phone/src/services/PurchaseProvider';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PhoneConditions } from '../../../test/fakes/conditions';
import { grantPlan } from '../../../test/fakes/createFakePurchaseProvider';
import type { BrowserDevices } from '../services/createBrowserDevices';
import { type ConditionSwitch, ConditionSwitches, createSwitch } from './ConditionSwitches';

const SWITCHES: ConditionSwitch<PhoneConditions>[] = [
  createSwitch('Bluetooth on', 'isBluetoothOn'),
  createSwitch('Location off', 'isLocationOff'),
  createSwitch('Permission denied', 'isPermissionDenied'),
  createSwitch('No Garmin Connect', 'isGarminConnectMissing'),
  createSwitch('Storage full', 'isStorageFull'),
  createSwitch('Library unreadable at launch', 'isDatabaseUnreadable'),
];

const OUTCOME_LABELS: Record<PurchaseOutcome, string> = {
  purchased: 'Succeeds',
  pending: 'Needs approval',
  cancelled: 'User cancels',
  failed: 'Fails',
  storeUnreachable: 'Unreachable',
};

export function PhoneConditionsPanel({ phone }: Pick<BrowserDevices, 'phone'>): ReactNode {
  const { storeConditions } = phone;
  const { outcome, pendingPlan, ownedPlans } = useStore(storeConditions);
  return (
    <div className="panel phone-panel" role="group" aria-label="Phone conditions">
      <h2>Phone</h2>
      <ConditionSwitches conditions={phone.conditions} switches={SWITCHES} />
      <label>
        Store outcome
        <select
          value={outcome}
          onChange={({ target }) =>
            storeConditions.setState({ outcome: target.value as PurchaseOutcome })
          }
        >
          {Object.entries(OUTCOME_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      {pendingPlan && (
        <button onClick={() => grantPlan(storeConditions, pendingPlan)}>Approve purchase</button>
      )}
      {ownedPlans.length > 0 && (
        <button onClick={() => storeConditions.setState({ ownedPlans: [] })}>
          Refund or expire
        </button>
      )}
    </div>
  );
}
