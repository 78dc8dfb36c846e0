import { Alert } from 'react-native';
import { nativeDialogs } from './nativeDialogs';

jest.mock('react-native', () => ({ Alert: { alert: jest.fn() } }));

function showDeleteDialog() {
  const answer = nativeDialogs.requestConfirmation({
    title: 'Delete Candide?',
    message: 'The book stays on your watch.',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive: true,
  });
  const [, , buttons = [], options] = jest.mocked(Alert).alert.mock.lastCall ?? [];
  return { answer, buttons, options };
}

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a press of %s with %s', async (label, expected) => {
  const { answer, buttons } = showDeleteDialog();

  buttons.find(({ text }) => text === label)?.onPress?.();

  expect(await answer).toBe(expected);
});

it("resolves with false when Android's back button dismisses the dialog", async () => {
  const { answer, options } = showDeleteDialog();

  options?.onDismiss?.();

  expect(await answer).toBe(false);
});
