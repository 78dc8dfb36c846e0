import { createGarminTransport } from '@reader/phone/src/transports/garmin/createGarminTransport';
import type { FitnessTransport } from '@reader/phone/src/services/FitnessTransport';
import { buildGroups, type Delivery } from '@reader/protocol';
import { FAKE_GARMIN_DEVICE_ID } from '../fakes/garmin/createFakeFitnessTransport';
import {
  createGroupSource,
  createTestDelivery,
  type GroupOverrides,
} from '../fakes/transfer/testGroups';

export type SendOptions = GroupOverrides & { delivery?: Partial<Delivery> };

/** Sends book `b1` through the phone's real transport, paginated for the watch that answers. */
export function sendBook(
  fitnessTransport: FitnessTransport,
  chapterTexts: string[],
  { delivery, ...overrides }: SendOptions = {},
) {
  const transport = createGarminTransport({ fitnessTransport });
  const source = createGroupSource(chapterTexts, overrides);
  return transport.deliverGroups(
    FAKE_GARMIN_DEVICE_ID,
    createTestDelivery(source, {
      getChunkSizeBytes: () => 1_024,
      readGroups: (watchInfo) => {
        const encoder = transport.createPayloadEncoder(watchInfo, source.book.readingPrefs);
        return buildGroups({ ...source, encoder });
      },
      ...delivery,
    }),
  );
}
