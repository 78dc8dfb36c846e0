import { screen } from '@testing-library/react-native';
import { advanceTime } from '../support/renderPhoneApp';
import { renderSendFlow, updateConditions } from '../support/renderSendFlow';

async function sendToGarminAndAppleWatch() {
  const app = await renderSendFlow();
  await updateConditions(app.phone.storeConditions, {
    ownedPlans: [{ plan: 'lifetime', expiresAt: null }],
  });
  await app.openPicker();
  await app.sendTo('Forerunner 265');
  await advanceTime(3_000);
  await app.pressButton('Done');
  await app.reopenPicker();
  await app.sendTo('Apple Watch');
  await advanceTime(3_000);
  await app.pressButton('Done');
  await app.pressButton('Back');
  return app;
}

describe('One book sent to watches of two families', () => {
  it('has a saved badge for each watch', async () => {
    await sendToGarminAndAppleWatch();

    expect(screen.getByLabelText('Saved on Forerunner 265')).toBeVisible();
    expect(screen.getByLabelText('Saved on Apple Watch')).toBeVisible();
  });

  it('stays the only book in the library', async () => {
    const { runtime, book } = await sendToGarminAndAppleWatch();

    expect(runtime.database.books.getRows()).toMatchObject([{ id: book.id }]);
  });
});
