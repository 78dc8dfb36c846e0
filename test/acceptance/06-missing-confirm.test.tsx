import { screen } from '@testing-library/react-native';
import { advanceTime } from '../support/renderPhoneApp';
import { renderSendFlow, updateConditions } from '../support/renderSendFlow';

async function sendBook() {
  const app = await renderSendFlow({ watchConditions: { openPlatform: { sendsSaved: false } } });
  await app.openPicker();
  await app.sendTo('Pixel Watch 3');
  return app;
}

describe('Sending to a watch that acknowledges every chunk and never confirms', () => {
  it('still waits after 58 s', async () => {
    await sendBook();

    await advanceTime(58_000);

    expect(
      screen.getByRole('heading', { name: 'Waiting for your watch to save it' }),
    ).toBeVisible();
  });

  it('fails after 60 s', async () => {
    await sendBook();

    await advanceTime(61_000);

    expect(screen.getByRole('heading', { name: 'Your watch didn’t confirm' })).toBeVisible();
  });

  it('leaves syncsUsed unchanged', async () => {
    const { runtime } = await sendBook();

    await advanceTime(61_000);

    expect(runtime.database.entitlement.getValue().syncsUsed).toBe(0);
  });

  it('is saved by a retry once the watch confirms', async () => {
    const app = await sendBook();
    await advanceTime(61_000);

    await updateConditions(app.watches.openPlatform.conditions, { sendsSaved: true });
    await app.pressButton('Try again');
    await advanceTime(2_000);

    expect(screen.getByRole('heading', { name: 'Saved on your watch' })).toBeVisible();
  });
});
