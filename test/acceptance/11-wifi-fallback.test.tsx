import { screen } from '@testing-library/react-native';
import { advanceTime } from '../support/renderPhoneApp';
import { renderSendFlow, updateConditions } from '../support/renderSendFlow';

const watchConditions = { openPlatform: { isOnSameWifi: false, confirmDelayMs: 10_000 } };

describe('Sending to a Wear OS watch on another Wi-Fi network', () => {
  it('falls back to Bluetooth', async () => {
    const app = await renderSendFlow({ watchConditions });
    await app.openPicker();

    await app.sendTo('Pixel Watch 3');
    await advanceTime(5_000);

    expect(screen.getByText(/received · Bluetooth$/)).toBeVisible();
  });

  it('is saved', async () => {
    const app = await renderSendFlow({ watchConditions });
    await app.openPicker();

    await app.sendTo('Pixel Watch 3');
    await advanceTime(15_000);

    expect(screen.getByRole('heading', { name: 'Saved on your watch' })).toBeVisible();
  });

  it('fails with a "same network" message when Bluetooth is off', async () => {
    const app = await renderSendFlow({ watchConditions });
    await updateConditions(app.phone.conditions, { isBluetoothOn: false });
    await app.openPicker();

    await app.sendTo('Pixel Watch 3');
    await advanceTime(15_000);

    expect(screen.getByText(/same network/)).toBeVisible();
  });
});
