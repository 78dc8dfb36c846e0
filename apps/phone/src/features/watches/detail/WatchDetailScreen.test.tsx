import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../../../../test/support/renderPhoneApp';
import { renderSendFlow } from '../../../../../../test/support/renderSendFlow';

async function openGarminDetail() {
  const app = await renderSendFlow({ initialUrl: '/watches' });
  await app.pressButton(/Forerunner 265/);
  return app;
}

describe('WatchDetailScreen', () => {
  it('lists a sent book', async () => {
    const app = await renderSendFlow();
    await app.openPicker();
    await app.sendTo('Forerunner 265');
    await advanceTime(3_000);
    await app.pressButton('Done');
    await app.pressButton('Back');

    await app.user.press(screen.getByLabelText('Watches'));
    await app.pressButton(/Forerunner 265/);

    expect(screen.getByRole('button', { name: /Test Book/ })).toHaveTextContent(/3 of 3 chapters/);
  });

  it('renames the watch', async () => {
    const app = await openGarminDetail();

    await app.pressButton('Rename');
    await app.user.paste(screen.getByLabelText('Name'), 'Running watch');
    await app.pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Running watch' })).toBeVisible();
  });

  it('keeps the watch when the user does not confirm forgetting it', async () => {
    const app = await openGarminDetail();

    await app.pressButton('Forget this watch');
    await app.answerDialog(false);

    expect(screen.getByRole('heading', { name: 'Forerunner 265' })).toBeVisible();
  });

  it('returns to a list without the forgotten watch', async () => {
    const app = await openGarminDetail();

    await app.pressButton('Forget this watch');
    await app.answerDialog(true);

    expect(screen.getByText('Pixel Watch 3')).toBeVisible();
    expect(screen.queryByText('Forerunner 265')).toBeNull();
  });

  it('lets "Add watch" find a forgotten watch again', async () => {
    const app = await openGarminDetail();
    await app.pressButton('Forget this watch');
    await app.answerDialog(true);

    await app.pressButton('Add watch');
    await app.pressButton('Garmin');
    await app.pressButton('Find my watch');
    await app.pressButton('Done');

    expect(screen.getByRole('button', { name: /Forerunner 265/ })).toBeVisible();
  });
});
