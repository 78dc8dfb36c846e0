import { screen } from '@testing-library/react-native';
import { NOTHING_PAIRED, renderSendFlow } from '../support/renderSendFlow';

describe('Watch Picker with no paired watch', () => {
  it('shows the setup guidance for each family', async () => {
    const app = await renderSendFlow({ watchConditions: NOTHING_PAIRED });

    await app.openPicker();

    expect(screen.getByText('Pair it in Garmin Connect and install the reader')).toBeVisible();
    expect(screen.getByText('Install the reader from the Watch app')).toBeVisible();
    expect(screen.getByText('Install the reader and compare a code')).toBeVisible();
  });

  it('returns from a completed guide with the new watch selected', async () => {
    const app = await renderSendFlow({ watchConditions: NOTHING_PAIRED });
    await app.openPicker();

    await app.pressButton('Garmin');
    await app.pressButton('Find my watch');
    await app.pressButton('Done');

    expect(screen.getByRole('button', { name: 'Send to Forerunner 265' })).toBeEnabled();
  });
});
