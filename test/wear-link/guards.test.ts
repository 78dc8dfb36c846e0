import {
  authenticateWatch,
  type ByteStream,
  deriveDiscoveryId,
  FrameChannel,
  loadPairingKey,
  pairWithWatch,
  PAIRING_DISCOVERY_ID,
  PHONE_PEER_ID,
} from '@reader/protocol';
import { MAX_PENDING_HANDSHAKES } from '@reader/wear-os/src/connection/ConnectionAcceptor';
import { asyncNoop, noop } from 'es-toolkit';
import { softwareCryptoProvider as cryptoProvider } from '../fakes/softwareCryptoProvider';
import { buildTestGroup } from '../fakes/transfer/testGroups';
import { createRequest, readStoredText } from '../fakes/transfer/testReceiver';
import { exchangeMessages, showCodes } from './pairingSteps';
import {
  createDevices,
  deliverChapters,
  getWatchStatus,
  startApps,
  type WearLink,
} from './startWearLink';

jest.useFakeTimers();

const TEXT = 'One\nSnow fell.';

let wearLink: WearLink;
let pairingKey: Uint8Array;

// The phone app starts in the background, so that the test's own peer is the only client.
beforeEach(async () => {
  const devices = await createDevices();
  devices.phoneServices.lifecycle.setState({ isForeground: false });
  wearLink = await startApps(devices);
  pairingKey = (await loadPairingKey(
    devices.watchServices.secretStore,
    PHONE_PEER_ID,
  )) as Uint8Array;
});

function openStream(discoveryId = deriveDiscoveryId(pairingKey)) {
  return new Promise<ByteStream>((resolve) => {
    const stopScan = wearLink.phoneServices.lanClient.startScan(discoveryId, (watch) => {
      stopScan();
      resolve(watch.openStream());
    });
  });
}

/** The channel is encrypted afterwards, whether or not the watch has accepted `key`. */
async function runHandshake(stream: ByteStream, key = pairingKey) {
  const channel = new FrameChannel(stream);
  authenticateWatch(channel, { cryptoProvider, pairingKey: key }).catch(noop);
  await exchangeMessages();
  return channel;
}

async function sendBook(channel: FrameChannel) {
  const { header, chunks } = createRequest(await buildTestGroup([TEXT]));
  for (const message of [header, ...chunks]) await channel.sendMessage(message).catch(noop);
  await exchangeMessages();
}

/** Over the fake LAN, each write is one frame. */
function recordFrames(stream: ByteStream) {
  const writeBytes = jest.spyOn(stream, 'writeBytes');
  return () => writeBytes.mock.calls.map(([frame]) => frame);
}

async function requestPairing(discoveryId?: string) {
  const channel = new FrameChannel(await openStream(discoveryId));
  const result = pairWithWatch(channel, { cryptoProvider, requestConfirmation: asyncNoop });
  await Promise.allSettled([result, exchangeMessages()]);
  return result;
}

const readWatchText = () => readStoredText(wearLink.receiver.library);

it('stores a book from a peer that has the pairing key', async () => {
  await sendBook(await runHandshake(await openStream()));

  expect(await readWatchText()).toBe(TEXT);
});

describe('an unpaired peer', () => {
  it('stores nothing without a handshake', async () => {
    await sendBook(new FrameChannel(await openStream()));

    expect(await readWatchText()).toBe('');
  });

  it('stores nothing with another key', async () => {
    await sendBook(await runHandshake(await openStream(), new Uint8Array(32)));

    expect(await readWatchText()).toBe('');
  });

  it('stores nothing after the wearer rejects its code', async () => {
    wearLink.connection.openPairing();
    const channel = new FrameChannel(await openStream(PAIRING_DISCOVERY_ID));
    pairWithWatch(channel, { cryptoProvider, requestConfirmation: asyncNoop }).catch(noop);
    await exchangeMessages();

    wearLink.connection.rejectCode();
    await sendBook(channel);

    expect(await readWatchText()).toBe('');
  });

  it('gets no answer to hello', async () => {
    const stream = await openStream();
    const onData = jest.fn();
    stream.addDataListener(onData);

    await new FrameChannel(stream).sendMessage({ type: 'hello', protocolVersion: 1 });
    await exchangeMessages();

    expect(onData).not.toHaveBeenCalled();
  });

  it('cannot pair while the pairing screen is closed', async () => {
    await expect(requestPairing()).rejects.toThrow('The peer rejected the handshake');
  });

  it('cannot replace the code that the wearer is comparing', async () => {
    await showCodes(wearLink);
    const { pairing } = wearLink.connection.state.getState();

    await requestPairing(PAIRING_DISCOVERY_ID).catch(noop);

    expect(wearLink.connection.state.getState().pairing).toBe(pairing);
  });

  it('is disconnected after 10 s without a handshake', async () => {
    const stream = await openStream();

    await jest.advanceTimersByTimeAsync(10_100);

    expect(stream.isClosed).toBe(true);
  });

  it('cannot lock out the paired phone with idle connections', async () => {
    for (let index = 0; index < 2 * MAX_PENDING_HANDSHAKES; index++) await openStream();

    expect(await deliverChapters(wearLink)).toEqual({ outcome: 'delivered', links: ['wifi'] });
  });

  it("cannot end the paired phone's session", async () => {
    wearLink.phoneServices.lifecycle.setState({ isForeground: true });
    await exchangeMessages();

    await runHandshake(await openStream(), new Uint8Array(32));

    expect(getWatchStatus(wearLink)).toBe('connected');
    expect(wearLink.listener.onWatchInfo).toHaveBeenCalledTimes(1);
  });
});

describe('an authenticated stream', () => {
  it('stores nothing when it is replayed on a new connection', async () => {
    const stream = await openStream();
    const getFrames = recordFrames(stream);
    await sendBook(await runHandshake(stream));
    await wearLink.receiver.library.deleteBook('b1');

    const secondStream = await openStream();
    for (const frame of getFrames()) await secondStream.writeBytes(frame);
    await exchangeMessages();

    expect(await readWatchText()).toBe('');
  });

  it('stores nothing when its frames are replayed on the same connection', async () => {
    const stream = await openStream();
    const channel = await runHandshake(stream);
    const getFrames = recordFrames(stream);
    await sendBook(channel);
    await wearLink.receiver.library.deleteBook('b1');

    for (const frame of getFrames()) await stream.writeBytes(frame);
    await exchangeMessages();

    expect(await readWatchText()).toBe('');
  });

  it('stores nothing when one bit of a frame is altered', async () => {
    const stream = await openStream();
    const channel = await runHandshake(stream);
    jest.spyOn(stream, 'writeBytes').mockImplementationOnce((frame) => {
      const lastIndex = frame.length - 1;
      return stream.writeBytes(frame.map((byte, index) => (index === lastIndex ? byte ^ 1 : byte)));
    });

    await sendBook(channel);

    expect(await readWatchText()).toBe('');
  });

  it('stores nothing after an oversized frame', async () => {
    const channel = await runHandshake(await openStream());

    await channel.sendMessage({ type: 'chunk', data: new Uint8Array(200_000) });
    await sendBook(channel);

    expect(await readWatchText()).toBe('');
  });
});
