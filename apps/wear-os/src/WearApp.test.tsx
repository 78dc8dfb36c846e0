import { render, screen } from '@testing-library/react-native';
import { createFakeDevices } from '../../../test/fakes/createFakeDevices';
import { advanceTime, pressButtons } from '../../../test/fakes/wear-reader/renderReader';
import { WearApp } from './WearApp';

it('starts on a retry after its storage could not be read', async () => {
  jest.useFakeTimers();
  const { services } = (await createFakeDevices()).watches.openPlatform;
  jest.spyOn(services.fileStore, 'readText').mockRejectedValueOnce(new Error('I/O error'));
  render(<WearApp services={services} />);
  await advanceTime(100);

  await pressButtons('Try again');

  expect(screen.getByText('No books yet')).toBeOnTheScreen();
});
