import { TransferError } from '@reader/protocol';
import { screen } from '@testing-library/react-native';
import { generateChapterTexts } from '../../../../../../test/support/generateBook';
import { advanceTime } from '../../../../../../test/support/renderPhoneApp';
import { renderSendFlow, updateConditions } from '../../../../../../test/support/renderSendFlow';

async function sendToUnreachableGarmin() {
  const app = await renderSendFlow({ watchConditions: { fitness: { isInRange: false } } });
  await app.openPicker();
  await app.sendTo('Forerunner 265');
  return app;
}

/** Each chapter takes about 10.5 KB, and the reader reserves some of `freeBytes` for its own records. */
async function sendTenChaptersToGarmin(freeBytes: number) {
  const chapterTexts = generateChapterTexts({ chapterCount: 10, chapterLength: 10_000 });
  const app = await renderSendFlow({ chapterTexts });
  jest.spyOn(app.watches.fitness.services.fileStore, 'getFreeBytes').mockResolvedValue(freeBytes);
  await app.openPicker();
  await app.sendTo('Forerunner 265');
  await advanceTime(1_000);
  return app;
}

describe('TransferScreen', () => {
  it('says that a queued transfer waits for the watch', async () => {
    await sendToUnreachableGarmin();

    expect(screen.getByText('Sending starts when your watch is nearby.')).toBeVisible();
  });

  it('marks the chapters of a cancelled transfer as not sent', async () => {
    const app = await sendToUnreachableGarmin();

    await app.pressButton('Cancel');

    expect(screen.getByLabelText('Chapter 1, Not sent')).toBeVisible();
  });

  it('continues a Retry after a purchase', async () => {
    const app = await sendToUnreachableGarmin();
    await app.pressButton('Cancel');
    await app.spendFreeSync();

    await app.pressButton('Continue sending');
    await app.pressButton('Subscribe for $9.99 a year');
    await app.pressButton('Continue');

    expect(app.getTransferStates()).toEqual(['queued']);
  });

  it('saves a Garmin setting that changes during a send', async () => {
    const app = await renderSendFlow({ watchConditions: { fitness: { bytesPerSecond: 1_000 } } });
    await app.openPicker();
    await app.sendTo('Forerunner 265');
    await screen.findByText('Sending chapter 1 of 3', {}, { timeout: 5_000 });

    await app.pressButton('Decrease Chunk size');

    expect(app.runtime.database.watches.getRows()).toContainEqual(
      expect.objectContaining({ family: 'fitness', chunkSizeBytes: 512 }),
    );
  });

  it.each([
    [{ isBluetoothOn: false }, 'Bluetooth settings'],
    [{ isPermissionDenied: true }, 'App settings'],
  ])('links %o to the %s', async (conditions, expectedPage) => {
    const app = await renderSendFlow();
    await updateConditions(app.phone.conditions, conditions);
    await app.openPicker();
    await app.sendTo('Forerunner 265');

    await app.pressButton('Open Settings');

    expect(app.phone.openedPages.getState().pages).toEqual([expectedPage]);
  });

  it('opens the setup guide when the reader turns out to be missing', async () => {
    const app = await renderSendFlow();
    jest.spyOn(app.phone.services.fitnessTransport, 'openReader').mockResolvedValue('notInstalled');
    await app.openPicker();

    await app.sendTo('Forerunner 265');

    expect(screen.getByRole('heading', { name: 'Set up Garmin' })).toBeVisible();
  });

  it.each([
    ['noReply', 'Update Garmin Connect', 'openGarminConnectStorePage'],
    ['watchAppOutdated', 'Update the reader', 'openReaderStorePage'],
  ] as const)('opens the store page that fixes %s on a Garmin', async (code, label, method) => {
    const app = await renderSendFlow();
    jest
      .spyOn(app.runtime.transports.fitness, 'deliverGroups')
      .mockRejectedValue(new TransferError(code));
    const openStorePage = jest.spyOn(app.phone.services.fitnessTransport, method);
    await app.openPicker();
    await app.sendTo('Forerunner 265');

    await app.pressButton(label);

    expect(openStorePage).toHaveBeenCalledTimes(1);
  });

  it('sends the chapters that fit on a full watch', async () => {
    const app = await sendTenChaptersToGarmin(50_000);

    await app.pressButton('Send the 3 chapters that fit');
    await advanceTime(5_000);

    expect(screen.getByText(/^3 chapters are ready to read/)).toBeVisible();
  });

  it('lets the Watch Picker offer the chapters that fit after the watch reported its space', async () => {
    const app = await sendTenChaptersToGarmin(50_000);
    await app.pressButton('Minimize');

    await app.reopenPicker();

    expect(screen.getByRole('button', { name: 'Send the 3 chapters that fit' })).toBeEnabled();
  });

  it('explains a link to a deleted transfer', async () => {
    await renderSendFlow({ initialUrl: '/transfers/unknown' });

    expect(screen.getByRole('heading', { name: 'This transfer is gone' })).toBeVisible();
  });
});
