import { delay, noop } from 'es-toolkit';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { nativeHaptics } from './nativeHaptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn().mockResolvedValue(undefined),
  selectionAsync: jest.fn(),
}));

it.each(['success', 'error'] as const)('plays %s as notification feedback', (effect) => {
  nativeHaptics.playEffect(effect);

  expect(notificationAsync).toHaveBeenLastCalledWith(effect);
});

it('only logs an effect that fails', async () => {
  const error = new Error('No vibrator');
  const logWarning = jest.spyOn(console, 'warn').mockImplementation(noop);
  jest.mocked(selectionAsync).mockRejectedValue(error);

  nativeHaptics.playEffect('selection');
  await delay(0);

  expect(logWarning).toHaveBeenCalledWith(error);
});
