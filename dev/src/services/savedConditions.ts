import { clear as clearFiles } from 'idb-keyval';
import type { StoreApi } from 'zustand';

export function loadConditions<Conditions>(name: string): Partial<Conditions> {
  return JSON.parse(localStorage.getItem(name) ?? '{}') as Partial<Conditions>;
}

/** Restores `conditions` from the last page load and saves each later change. */
export function persistConditions<Conditions>(
  name: string,
  conditions: StoreApi<Conditions>,
): void {
  conditions.setState(loadConditions<Conditions>(name));
  conditions.subscribe((state) => localStorage.setItem(name, JSON.stringify(state)));
}

export async function resetDevices(): Promise<void> {
  await clearFiles();
  localStorage.clear();
  location.assign('/');
}
