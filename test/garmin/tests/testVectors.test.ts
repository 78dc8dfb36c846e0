import { pick } from 'es-toolkit';
import groupListings from '../../../packages/protocol/test-vectors/group-listings.json';
import pageMessages from '../../../packages/protocol/test-vectors/messages-pages.json';
import scenarios from '../../../packages/protocol/test-vectors/scenarios.json';
import { convertFromJson } from '../interpreter/json';
import { SimulatedWatch } from '../SimulatedWatch';
import { exchangeMessage, listStorageKeys, readWatchState } from '../testHelpers';

jest.useFakeTimers();

type ChapterRecord = [number, number, number, { title: string }];

function getMessage(name: string): Record<string, unknown> {
  const message = pageMessages[name as keyof typeof pageMessages];
  if (!('data' in message)) return message;
  return { ...message, data: Buffer.from(message.data, 'base64').toString() };
}

function expandReply({ header, ...reply }: { type: string; header?: string }) {
  if (header === undefined) return reply;
  return { ...reply, ...pick(getMessage(header), ['transferId', 'bookId', 'hash']) };
}

function readStoredChapters(watch: SimulatedWatch) {
  const storedValues = watch.storage.exportJson();
  return listStorageKeys(watch, /^chapters:b1:/)
    .flatMap((key) => storedValues[key] as ChapterRecord[])
    .map(([startOffset, endOffset, , { title }]) => ({ title, startOffset, endOffset }));
}

it.each(groupListings)('hashes the listing of $name', ({ chapters, hash }) => {
  const { reader } = new SimulatedWatch();

  const header = reader.createInstance('GroupHeader', convertFromJson({ chapters }));

  expect(header.getMember('listingHash')).toBe(hash);
});

it.each(scenarios)('$name', ({ isStorageFull, steps, expected }) => {
  const watch = new SimulatedWatch();
  if (isStorageFull) watch.storage.capacityBytes = 0;

  for (const step of steps) {
    if (step.send === undefined) {
      watch.restartReader();
      continue;
    }
    expect(exchangeMessage(watch, getMessage(step.send))).toMatchObject(
      step.replies.map(expandReply),
    );
  }

  expect(readWatchState(watch).bookState?.storedRanges ?? []).toEqual(expected.storedRanges);
  expect(readStoredChapters(watch)).toEqual(expected.chapters);
});
