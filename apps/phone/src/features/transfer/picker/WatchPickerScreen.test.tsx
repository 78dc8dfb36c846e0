import { screen } from '@testing-library/react-native';
import { generateChapterTexts } from '../../../../../../test/support/generateBook';
import { renderSendFlow, updateConditions } from '../../../../../../test/support/renderSendFlow';

describe('WatchPickerScreen', () => {
  it('starts a transfer with two taps from Book Detail', async () => {
    const app = await renderSendFlow();
    await app.pressButton('Test Book');

    await app.pressButton('Send 3 chapters');
    await app.pressButton('Send to Forerunner 265');

    expect(screen.getByRole('progressbar', { name: 'Transfer progress' })).toBeVisible();
  });

  it('preselects a connected watch when none has been used', async () => {
    const app = await renderSendFlow({
      watchConditions: { fitness: { isInRange: false }, phoneMaker: { isInRange: false } },
    });

    await app.openPicker();

    expect(screen.getByRole('radio', { name: /Pixel Watch 3/ })).toBeChecked();
  });

  it('preselects the last used watch', async () => {
    const app = await renderSendFlow();
    await app.openPicker();
    await app.sendTo('Apple Watch');
    await app.pressButton('Minimize');

    await app.reopenPicker();

    expect(screen.getByRole('radio', { name: /Apple Watch/ })).toBeChecked();
  });

  it('opens the setup guide of a watch without the reader', async () => {
    const app = await renderSendFlow({
      watchConditions: { fitness: { isReaderInstalled: false } },
    });
    await app.openPicker();

    await app.pressButton(/Reader app missing/);

    expect(screen.getByRole('heading', { name: 'Set up Garmin' })).toBeVisible();
  });

  it('updates the duration when the Garmin chunk size changes', async () => {
    const app = await renderSendFlow({ chapterTexts: ['x'.repeat(20_480)] });
    await app.openPicker();
    expect(screen.getByText('1 chapter · 20 KB · about 25 seconds')).toBeVisible();

    await app.pressButton(/1 KB chunks/);
    await app.pressButton('Decrease Chunk size');

    expect(screen.getByText('1 chapter · 20 KB · about 40 seconds')).toBeVisible();
  });

  it('sends only the next chapters of a long Garmin selection on request', async () => {
    const chapterTexts = generateChapterTexts({ chapterCount: 60, chapterLength: 6_000 });
    const app = await renderSendFlow({ chapterTexts });
    await app.openPicker();

    await app.pressButton('Select only the next 5 chapters');
    await app.pressButton('Send to Forerunner 265');

    expect(app.runtime.database.transfers.getRows()).toMatchObject([{ chapterCount: 5 }]);
  });

  it('warns about Chinese text before the first Send to a Garmin', async () => {
    const app = await renderSendFlow({ chapterTexts: ['春雨'] });

    await app.openPicker();

    expect(screen.getByRole('alert')).toHaveTextContent(/show Chinese characters as boxes/);
  });

  it('names the missing font after checking the Garmin', async () => {
    const app = await renderSendFlow({ chapterTexts: ['春雨'] });
    await app.openPicker();

    await app.pressButton('Check watch');

    expect(screen.getByRole('alert')).toHaveTextContent(/has no font for Chinese characters/);
  });

  it('does not warn about Chinese text for a Wear OS watch', async () => {
    const app = await renderSendFlow({ chapterTexts: ['春雨'] });
    await app.openPicker();

    await app.selectOption('Pixel Watch 3');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a Send that the phone cannot store', async () => {
    const app = await renderSendFlow();
    await app.openPicker();
    await updateConditions(app.phone.conditions, { isStorageFull: true });

    await app.sendTo('Forerunner 265');

    expect(screen.getByText(/Sending didn’t start/)).toBeVisible();
  });
});
