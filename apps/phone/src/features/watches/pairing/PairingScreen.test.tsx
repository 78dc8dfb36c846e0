import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../../../../test/support/renderPhoneApp';
import {
  NOTHING_PAIRED,
  renderSendFlow,
  updateConditions,
} from '../../../../../../test/support/renderSendFlow';

async function showPairingCode() {
  const app = await renderSendFlow({ initialUrl: '/watches', watchConditions: NOTHING_PAIRED });
  app.wearConnection.openPairing();
  await app.pressButton('Add a watch');
  await app.pressButton('Wear OS');
  await app.pressButton('Find my watch');
  await advanceTime(1_000);
  await app.pressButton('Pixel Watch 3');
  await advanceTime(1_000);
  return app;
}

describe('PairingScreen', () => {
  it('shows the code that the watch shows', async () => {
    const app = await showPairingCode();

    const { code } = app.wearConnection.state.getState().pairing as { code: string };

    expect(screen.getByText(`${code.slice(0, 3)} ${code.slice(3)}`)).toBeVisible();
  });

  it('lists the watch after both sides confirm', async () => {
    const app = await showPairingCode();

    await app.pressButton('The codes match');
    app.wearConnection.confirmCode();
    await advanceTime(1_000);
    await app.pressButton('Done');

    expect(screen.getByRole('button', { name: /Pixel Watch 3/ })).toHaveTextContent(/Connected/);
  });

  it('tells the watch when the codes differ', async () => {
    const app = await showPairingCode();

    await app.pressButton('They’re different');

    expect(app.wearConnection.state.getState().pairing).toEqual({
      step: 'failed',
      reason: 'rejected',
    });
  });

  it('reports a code that the watch rejects', async () => {
    const app = await showPairingCode();

    app.wearConnection.rejectCode();
    await advanceTime(1_000);

    expect(screen.getByRole('heading', { name: 'Pairing was declined' })).toBeVisible();
  });

  it('links to the Location settings while Android refuses to scan', async () => {
    const app = await renderSendFlow({
      initialUrl: '/watches/add/pair',
      watchConditions: NOTHING_PAIRED,
    });
    await updateConditions(app.phone.conditions, { isLocationOff: true });
    expect(screen.getByText('Bluetooth search needs Location turned on')).toBeVisible();

    await app.pressButton('Open Settings');

    expect(app.phone.openedPages.getState().pages).toEqual(['Location settings']);
  });

  it('stops pairing when the user leaves', async () => {
    const app = await showPairingCode();

    await app.pressButton('Back');

    expect(app.runtime.transports.openPlatform.pairing.state.getState()).toEqual({ step: 'idle' });
  });
});
