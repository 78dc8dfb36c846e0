import { screen } from '@testing-library/react-native';
import {
  getButton,
  pressButtons,
  renderReader,
  runAction,
} from '../../../../../test/fakes/wear-reader/renderReader';
import type { PhoneConnectionState } from '../../connection/PhoneConnection';

async function openPairing(state: Partial<PhoneConnectionState> = {}) {
  const watch = await renderReader({ connectionState: { isPaired: false } });
  await pressButtons('Pair phone');
  await runAction(() => watch.connection.state.setState(state));
  return watch;
}

it('accepts pairing only while its screen is open', async () => {
  const watch = await openPairing();
  expect(watch.connection.state.getState().pairing.step).toBe('waiting');

  await watch.goBack();

  expect(watch.connection.state.getState().pairing.step).toBe('closed');
});

it('shows the code in two groups', async () => {
  await openPairing({ pairing: { step: 'comparing', code: '082917' } });

  expect(screen.getByText('082 917')).toBeOnTheScreen();
});

it('waits for the phone after the wearer confirms the code', async () => {
  await openPairing({ pairing: { step: 'comparing', code: '082917' } });

  await pressButtons('Codes match');

  expect(screen.getByText('Now confirm on your phone')).toBeOnTheScreen();
});

it('starts again after the wearer rejects the code', async () => {
  await openPairing({ pairing: { step: 'comparing', code: '082917' } });

  await pressButtons('Codes don’t match', 'Try again');

  expect(screen.getByText('Ready to pair')).toBeOnTheScreen();
});

it('offers Wi-Fi on a watch that cannot advertise', async () => {
  await openPairing({ bluetooth: 'unsupported' });

  await pressButtons('Use Wi-Fi');

  expect(screen.getByText(/Wi-Fi works instead/)).toBeOnTheScreen();
});

it('offers pairing again after the phone is forgotten', async () => {
  await renderReader();

  await pressButtons('Phone', 'Forget phone', 'Forget phone');

  expect(getButton('Pair phone')).toBeOnTheScreen();
});
