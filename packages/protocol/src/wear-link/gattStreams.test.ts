import { noop } from 'es-toolkit';
import { ByteStream } from './ByteStream';
import { acceptGattStream, getMaxGattWriteBytes, openGattStream } from './gattStreams';

jest.useFakeTimers();

const OPEN = 0;
const DATA = 1;
const CLOSE = 2;

function createPackets() {
  const writtenPackets: number[][] = [];
  const packets = new ByteStream({
    maxWriteBytes: 20,
    writeBytes: async (bytes) => writtenPackets.push([...bytes]),
    closeConnection: noop,
  });
  return { packets, writtenPackets };
}

it.each([
  [23, 20],
  [185, 182],
  [517, 495],
])('limits a write at MTU %i to %i bytes', (mtu, expectedByteCount) => {
  expect(getMaxGattWriteBytes(mtu)).toBe(expectedByteCount);
});

it("notifies the phone of the stream's start, data and end", async () => {
  const { packets, writtenPackets } = createPackets();

  const stream = acceptGattStream(packets);
  await stream.writeBytes(Uint8Array.of(7, 8));
  stream.closeStream();
  await jest.advanceTimersByTimeAsync(0);

  expect(writtenPackets).toEqual([[OPEN], [DATA, 7, 8], [CLOSE]]);
});

it('ignores the end of an earlier stream', async () => {
  const { packets } = createPackets();

  const pendingStream = openGattStream(packets);
  packets.receiveBytes(Uint8Array.of(CLOSE));
  packets.receiveBytes(Uint8Array.of(OPEN));

  expect((await pendingStream).isClosed).toBe(false);
});

it('disconnects the phone when the watch ends the stream', async () => {
  const { packets } = createPackets();
  const pendingStream = openGattStream(packets);
  packets.receiveBytes(Uint8Array.of(OPEN));
  await pendingStream;

  packets.receiveBytes(Uint8Array.of(CLOSE));

  expect(packets.isClosed).toBe(true);
});

it('disconnects the phone when the watch does not start the stream within 5 s', async () => {
  const { packets } = createPackets();

  openGattStream(packets).catch(noop);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(packets.isClosed).toBe(true);
});

it('rejects at once when the link closes before the stream starts', async () => {
  const { packets } = createPackets();

  const pendingStream = openGattStream(packets);
  packets.closeStream();

  await expect(pendingStream).rejects.toThrow('The stream is closed');
});
