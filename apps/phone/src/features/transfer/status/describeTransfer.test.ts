import { createI18n } from '@reader/common/src/i18n/createI18n';
import {
  type TransferErrorCode,
  transferErrorCodeSchema,
  type WatchFamily,
} from '@reader/protocol';
import { resources } from '../../../i18n/resources';
import { type DescribedTransfer, describeProgress, describeTransfer } from './describeTransfer';

const english = createI18n('en', resources);
const sendingTransfer: DescribedTransfer = {
  transfer: { state: 'sending', error: null, chapterCount: 5 },
  watch: { family: 'fitness' },
  isBehindOtherTransfer: false,
  figures: {
    bytesTotal: 30 * 1_024,
    bytesSent: 17 * 1_024,
    bytesAcked: 16 * 1_024,
    fraction: 0.53,
    ackedChapterCount: 2,
    chapterFraction: 0.6,
    secondsLeft: 21,
    link: 'ble',
    isWaitingForReader: false,
  },
};

function createFailure(
  error: TransferErrorCode,
  family: WatchFamily = 'fitness',
): DescribedTransfer {
  return {
    ...sendingTransfer,
    watch: { family },
    transfer: { state: 'failed', error, chapterCount: 5 },
  };
}

describe('describeTransfer', () => {
  it('names the chapter in transit and the time left', () => {
    expect(describeTransfer(sendingTransfer, english)).toEqual({
      title: 'Sending chapter 3 of 5',
      message: 'About 20 seconds left. Keep the reader open.',
    });
  });

  it('says that an earlier transfer goes first', () => {
    const transfer = { state: 'queued', error: null, chapterCount: 5 } as const;

    const { message } = describeTransfer(
      { ...sendingTransfer, transfer, isBehindOtherTransfer: true },
      english,
    );

    expect(message).toBe('Another transfer to this watch goes first.');
  });

  it('attributes noReply from a Garmin to Garmin Connect', () => {
    expect(describeTransfer(createFailure('noReply'), english).message).toContain(
      'known fault in Garmin Connect',
    );
  });

  it('does not mention Garmin for noReply from a Wear OS watch', () => {
    expect(
      describeTransfer(createFailure('noReply', 'openPlatform'), english).message,
    ).not.toContain('Garmin');
  });

  it.each([
    ['phoneAppOutdated', 'Update the phone app'],
    ['watchAppOutdated', 'Update the watch app'],
  ] as const)('names the app to update for %s', (code, expectedTitle) => {
    expect(describeTransfer(createFailure(code), english).title).toBe(expectedTitle);
  });

  it.each(transferErrorCodeSchema.options)('explains %s in Chinese', (code) => {
    const { message } = describeTransfer(createFailure(code), createI18n('zh-CN', resources));

    expect(message).toMatch(/\p{Script=Han}/u);
  });
});

describe('describeProgress', () => {
  it('gives the sent and acknowledged bytes and the link while sending', () => {
    expect(describeProgress(sendingTransfer, english)).toBe(
      '17 KB sent · 16 KB of 30 KB received · Bluetooth',
    );
  });

  it('gives the resume point after a failure', () => {
    expect(describeProgress(createFailure('connectionLost'), english)).toMatch(/^2 of 5 chapters/);
  });
});
