import { createNativeFitnessTransport } from './createNativeFitnessTransport';

const RETURN_URL = 'ebookreader://device-select-resp?d0ID=1';
const DEVICE = { id: '1', name: 'fēnix 8', isConnected: false };

const mockLink = {
  configureLink: jest.fn(),
  getStatus: jest.fn(),
  applySelectionUrl: jest.fn(() => Promise.resolve()),
};
const mockGetLinkingUrl = jest.fn<string | null, []>();
let mockUrlListener: (event: { url: string }) => void;

jest.mock('expo', () => ({ requireNativeModule: () => mockLink }));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockGetLinkingUrl(),
  addEventListener: (_name: string, listener: typeof mockUrlListener) =>
    (mockUrlListener = listener),
}));

beforeEach(() => mockLink.applySelectionUrl.mockClear());

it.each([
  [{ needsGarminConnect: true, devices: [] }, 'garminConnectMissing'],
  [{ isPermissionDenied: true, isBluetoothOff: true, devices: [DEVICE] }, 'permissionDenied'],
  [{ isBluetoothOff: true, devices: [DEVICE] }, 'bluetoothOff'],
  [{ isBluetoothOff: true, devices: [] }, null],
  [{ devices: [DEVICE] }, null],
])('maps the status %j to the issue %s', async (status, issue) => {
  mockLink.getStatus.mockResolvedValue(status);

  expect(await createNativeFitnessTransport().listDevices()).toEqual({
    devices: status.devices,
    issue,
  });
});

it('applies a selection that launched the app', () => {
  mockGetLinkingUrl.mockReturnValueOnce(RETURN_URL);

  createNativeFitnessTransport();

  expect(mockLink.applySelectionUrl).toHaveBeenCalledWith(RETURN_URL);
});

it('passes only the return URL of Garmin Connect to the SDK', () => {
  createNativeFitnessTransport();

  mockUrlListener({ url: 'file:///Inbox/book.txt' });
  mockUrlListener({ url: RETURN_URL });

  expect(mockLink.applySelectionUrl.mock.calls).toEqual([[RETURN_URL]]);
});
