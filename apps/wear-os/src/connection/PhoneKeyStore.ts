import type { SecretStore } from '@reader/platform';
import { deletePairingKey, loadPairingKey, PHONE_PEER_ID, savePairingKey } from '@reader/protocol';
import { isEqual, limitAsync } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

/** The paired phone's key: durable in the secret store, and observable in memory. */
export class PhoneKeyStore {
  readonly state = createStore<{ pairingKey: Uint8Array | null }>(() => ({ pairingKey: null }));

  constructor(private readonly secretStore: SecretStore) {}

  /** A failed read leaves the state unchanged, because reading books needs no key. */
  readonly reloadKey = limitAsync(async (): Promise<void> => {
    try {
      const pairingKey = await loadPairingKey(this.secretStore, PHONE_PEER_ID);
      const hasChanged = !isEqual(pairingKey, this.state.getState().pairingKey);
      if (hasChanged) this.state.setState({ pairingKey });
    } catch (error) {
      console.warn(error);
    }
  }, 1);

  async saveKey(pairingKey: Uint8Array): Promise<void> {
    await savePairingKey(this.secretStore, PHONE_PEER_ID, pairingKey);
    await this.reloadKey();
  }

  async deleteKey(): Promise<void> {
    await deletePairingKey(this.secretStore, PHONE_PEER_ID);
    await this.reloadKey();
  }
}
