import { screen } from '@testing-library/react-native';
import { advanceTime } from '../support/renderPhoneApp';
import { renderSendFlow } from '../support/renderSendFlow';

async function sendThreeChapters() {
  const app = await renderSendFlow({ watchConditions: { phoneMaker: { confirmDelayMs: 10_000 } } });
  await app.openPicker();
  await app.sendTo('Apple Watch');
  return app.phone.services.transferNotifier.state;
}

describe('Sending 3 chapters to an Apple Watch that confirms after 10 s', () => {
  it('awaits the confirmation after the last acknowledgement', async () => {
    await sendThreeChapters();

    await advanceTime(9_000);

    expect(
      screen.getByRole('heading', { name: 'Waiting for your watch to save it' }),
    ).toBeVisible();
  });

  it('is saved after the confirmation', async () => {
    await sendThreeChapters();

    await advanceTime(11_000);

    expect(screen.getByRole('heading', { name: 'Saved on your watch' })).toBeVisible();
  });

  it('keeps the Live Activity until the confirmation', async () => {
    const notices = await sendThreeChapters();

    await advanceTime(9_000);

    expect(notices.getState()).toMatchObject({
      activeNotices: [{ state: 'awaitingConfirm' }],
      endedNotices: [],
    });
  });

  it('ends the Live Activity with the confirmation', async () => {
    const notices = await sendThreeChapters();

    await advanceTime(11_000);

    expect(notices.getState()).toMatchObject({
      activeNotices: [],
      endedNotices: [{ state: 'saved' }],
    });
  });
});
