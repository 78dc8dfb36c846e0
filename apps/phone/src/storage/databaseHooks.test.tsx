import { act, renderHook } from '@testing-library/react-native';
import { openPhoneStorage } from '../../../../test/support/openPhoneStorage';
import { useRow, useSingleton } from './databaseHooks';

it('returns undefined for a missing row', async () => {
  const { database } = await openPhoneStorage();

  const { result } = renderHook(() => useRow(database.books, 'missing'));

  expect(result.current).toBeUndefined();
});

it('returns a changed value', async () => {
  const { database } = await openPhoneStorage();
  const { result } = renderHook(() => useSingleton(database.settings));

  act(() => database.settings.updateValue({ defaultChaptersPerSend: 9 }));

  expect(result.current.defaultChaptersPerSend).toBe(9);
});

it('keeps the identity of an unchanged value that has object cells', async () => {
  const { database } = await openPhoneStorage();
  const { result, rerender } = renderHook(() => useSingleton(database.settings));
  const firstValue = result.current;

  rerender(undefined);

  expect(result.current).toBe(firstValue);
});
