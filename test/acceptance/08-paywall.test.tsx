import { screen } from '@testing-library/react-native';
import { advanceTime } from '../support/renderPhoneApp';
import { renderSendFlow } from '../support/renderSendFlow';

async function sendSecondTime() {
  const app = await renderSendFlow();
  await app.spendFreeSync();
  await app.openPicker();
  await app.sendTo('Forerunner 265');
  return app;
}

describe('Send on the free tier with syncsUsed = 1', () => {
  it('opens the Paywall', async () => {
    await sendSecondTime();

    expect(screen.getByRole('button', { name: 'Subscribe for $9.99 a year' })).toBeVisible();
  });

  it('starts no transfer, also after the Paywall closes', async () => {
    const app = await sendSecondTime();

    await app.pressButton('Close');
    await advanceTime(5_000);

    expect(app.getTransferStates()).toEqual([]);
  });

  it('continues by itself after a purchase', async () => {
    const app = await sendSecondTime();

    await app.pressButton('Subscribe for $9.99 a year');

    expect(await screen.findByText('Saved on your watch', {}, { timeout: 5_000 })).toBeVisible();
  });

  it('continues by itself after a restore', async () => {
    const app = await sendSecondTime();
    jest
      .spyOn(app.phone.services.purchaseProvider, 'loadOwnedPlans')
      .mockResolvedValue([{ plan: 'lifetime', expiresAt: null }]);

    await app.pressButton('Restore');

    expect(await screen.findByText('Saved on your watch', {}, { timeout: 5_000 })).toBeVisible();
  });
});
