import { isMatch } from 'es-toolkit/compat';
import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';

export interface ConditionSwitch<Conditions> {
  label: string;
  on: Partial<Conditions>;
  off: Partial<Conditions>;
}

/** Returns the switch of a boolean condition. */
export function createSwitch<Conditions>(
  label: string,
  key: keyof Conditions,
): ConditionSwitch<Conditions> {
  return {
    label,
    on: { [key]: true } as Partial<Conditions>,
    off: { [key]: false } as Partial<Conditions>,
  };
}

interface ConditionSwitchesProps<Conditions> {
  conditions: StoreApi<Conditions>;
  switches: ConditionSwitch<Conditions>[];
}

export function ConditionSwitches<Conditions extends object>({
  conditions,
  switches,
}: ConditionSwitchesProps<Conditions>): ReactNode {
  const state = useStore(conditions);
  return switches.map(({ label, on, off }) => (
    <label key={label}>
      <input
        type="checkbox"
        role="switch"
        checked={isMatch(state, on)}
        onChange={({ target }) => conditions.setState(target.checked ? on : off)}
      />
      {label}
    </label>
  ));
}
