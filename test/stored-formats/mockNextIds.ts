import { softwareCryptoProvider } from '../fakes/softwareCryptoProvider';

/** Makes the next calls of `createId` return the ids that a fixture contains. */
export function mockNextIds(...ids: string[]) {
  const getRandomBytes = jest.spyOn(softwareCryptoProvider, 'getRandomBytes');
  for (const id of ids) {
    getRandomBytes.mockReturnValueOnce(Uint8Array.from(id, (digit) => parseInt(digit, 32)));
  }
}
