import { asyncNoop, noop } from 'es-toolkit';
import { createWatchConditions } from '../../../../test/fakes/conditions';
import { softwareCryptoProvider as cryptoProvider } from '../../../../test/fakes/softwareCryptoProvider';
import { FakeConnection } from '../../../../test/fakes/wear-os/FakeConnection';
import { FrameChannel } from './FrameChannel';
import { linkRequestSchema, type PairRequest, readHandshakeMessage } from './handshakeMessages';
import { derivePairingKey, deriveSessionKeys } from './keyDerivation';
import { exchangeKeysWithPhone } from './keyExchange';
import { pairWithWatch } from './pairingHandshake';
import { SessionCipher } from './SessionCipher';

jest.useFakeTimers({ advanceTimers: true });

/** Starts the phone's side, and returns the watch's channel after the `pair` request. */
async function startPairing(requestConfirmation: () => Promise<void> = asyncNoop) {
  const { phoneStream, watchStream } = new FakeConnection(createWatchConditions(), Infinity);
  const channel = new FrameChannel(watchStream);
  const onPaired = jest.fn();
  pairWithWatch(new FrameChannel(phoneStream), { cryptoProvider, requestConfirmation }).then(
    onPaired,
    noop,
  );
  const request = (await readHandshakeMessage(channel, linkRequestSchema)) as PairRequest;
  return { channel, request, onPaired };
}

it('refuses a key share that differs from the commitment', async () => {
  const { channel, request } = await startPairing();
  const otherRequest = { ...request, commitment: new Uint8Array(32) };

  await expect(exchangeKeysWithPhone(channel, otherRequest, cryptoProvider)).rejects.toThrow(
    'does not match its commitment',
  );
});

it("does not accept the watch's result without the user's confirmation on the phone", async () => {
  const { channel, request, onPaired } = await startPairing(() => new Promise(noop));
  const { sharedSecret, transcript } = await exchangeKeysWithPhone(
    channel,
    request,
    cryptoProvider,
  );
  const keys = deriveSessionKeys('watch', derivePairingKey(sharedSecret, transcript), transcript);
  channel.startEncryption(new SessionCipher(cryptoProvider, keys));

  await channel.sendMessage({
    type: 'paired',
    watch: { deviceId: 'w1', name: 'Watch', supportsBluetooth: true },
  });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(onPaired).not.toHaveBeenCalled();
});
