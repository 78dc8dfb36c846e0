import { screen } from '@testing-library/react-native';
import { NOTHING_PAIRED, renderSendFlow } from '../../../../../../test/support/renderSendFlow';

const ADD_WATCH_OPTIONS = { initialUrl: '/watches/add', watchConditions: NOTHING_PAIRED };

describe('SetupGuideScreen', () => {
  it('says on Android why Apple Watch is not offered', async () => {
    const app = await renderSendFlow({ ...ADD_WATCH_OPTIONS, isAndroidPhone: true });

    await app.pressButton('Apple Watch');

    expect(screen.getByText(/doesn’t let an Apple Watch pair with an Android phone/)).toBeVisible();
  });

  it('explains the Bluetooth permission before requesting it', async () => {
    const app = await renderSendFlow(ADD_WATCH_OPTIONS);
    const requestPermissions = jest.spyOn(app.phone.services.bleCentral, 'requestPermissions');

    await app.pressButton('Wear OS');

    expect(screen.getByText('To find your watch and send it books.')).toBeVisible();
    expect(requestPermissions).not.toHaveBeenCalled();
  });

  it('says when the search finds no watch', async () => {
    const app = await renderSendFlow(ADD_WATCH_OPTIONS);
    await app.pressButton('Apple Watch');

    await app.pressButton('Find my watch');

    expect(screen.getByRole('alert')).toHaveTextContent(/No new watch/);
  });

  it('shows no error when the search finds a watch without the reader', async () => {
    const app = await renderSendFlow({
      initialUrl: '/watches/add/fitness',
      watchConditions: { fitness: { isPaired: false, isReaderInstalled: false } },
    });

    await app.pressButton('Find my watch');

    expect(screen.getByText('Reader app missing')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('links to the store when Garmin Connect is missing', async () => {
    const app = await renderSendFlow(ADD_WATCH_OPTIONS);
    const { fitnessTransport } = app.phone.services;
    jest
      .spyOn(fitnessTransport, 'listDevices')
      .mockResolvedValue({ devices: [], issue: 'garminConnectMissing' });
    const openStorePage = jest.spyOn(fitnessTransport, 'openGarminConnectStorePage');
    await app.pressButton('Garmin');

    await app.pressButton('Get it');

    expect(openStorePage).toHaveBeenCalledTimes(1);
  });

  it('installs the reader on a Garmin that lacks it', async () => {
    const app = await renderSendFlow({
      initialUrl: '/watches/add/fitness',
      watchConditions: { fitness: { isReaderInstalled: false } },
    });

    await app.pressButton('Install the reader on Forerunner 265');

    expect(screen.getByText('Connected')).toBeVisible();
  });
});
