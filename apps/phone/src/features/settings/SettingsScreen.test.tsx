import { screen } from '@testing-library/react-native';
import {
  NOTHING_PAIRED,
  renderSendFlow,
  updateConditions,
} from '../../../../../test/support/renderSendFlow';

describe('SettingsScreen', () => {
  it('stores the reading options', async () => {
    const app = await renderSendFlow({ initialUrl: '/settings/reading' });

    await app.selectOption('Sepia');
    await app.pressButton('Increase Line spacing');
    await app.selectOption('Scroll');
    await app.pressButton('Decrease Time per page');

    expect(app.runtime.database.settings.getValue().readingPrefs).toMatchObject({
      theme: 'sepia',
      lineSpacing: 1.4,
      autoPageMode: 'scroll',
      autoPageSeconds: 9,
    });
  });

  it('applies a new font size to the watch preview', async () => {
    const app = await renderSendFlow({ initialUrl: '/settings/reading' });

    await app.pressButton('Increase Font size');

    expect(screen.getByText(/^Call me/, { includeHiddenElements: true })).toHaveStyle({
      fontSize: 16,
    });
  });

  it('gives a new watch the transfer defaults', async () => {
    const app = await renderSendFlow({
      initialUrl: '/settings/transfers',
      watchConditions: NOTHING_PAIRED,
    });
    await app.pressButton('Increase Garmin');
    await app.pressButton('Decrease Chapters per send');

    await updateConditions(app.watches.fitness.conditions, { isPaired: true });

    expect(app.runtime.database.watches.getRows()).toMatchObject([
      { chunkSizeBytes: 2_048, chaptersPerSend: 4 },
    ]);
  });

  it('stops the chunk size at the maximum of the family', async () => {
    const app = await renderSendFlow({ initialUrl: '/settings/transfers' });

    await app.pressButton('Increase Wear OS');

    expect(screen.getByRole('button', { name: 'Increase Wear OS' })).toBeDisabled();
  });

  it('opens the subscription management of the store', async () => {
    const app = await renderSendFlow({ initialUrl: '/settings' });
    await updateConditions(app.phone.storeConditions, {
      ownedPlans: [{ plan: 'monthly', expiresAt: null }],
    });

    await app.pressButton('Manage subscription');

    expect(app.phone.openedPages.getState().pages).toEqual(['Subscriptions']);
  });
});
