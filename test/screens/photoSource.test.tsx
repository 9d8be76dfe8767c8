import '../support/deviceMocks';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createApp } from '../../App';
import { createDeviceServices } from '../../src/services/device/deviceServices';
import { createMemoryStorage } from '../fakes/memoryStorage';

let services;
beforeEach(() => {
  services = { ...createDeviceServices(), storage: createMemoryStorage() };
});

function renderApp() {
  const App = createApp(services);
  render(<App />);
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name }, { timeout: 30_000 });
  await act(async () => fireEvent.press(button));
}

test('a pending camera result opens Crop, above Photo Source', async () => {
  const { photo } = await services.photoPicker.pickPhoto('camera');
  services.photoPicker.takePendingPhoto.mockResolvedValueOnce(photo);
  renderApp();
  expect(
    await screen.findByRole('button', { name: 'Use photo' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
});

test('a denial offers Open Settings until the picker opens again', async () => {
  services.photoPicker.pickPhoto
    .mockResolvedValueOnce({ status: 'denied' })
    .mockResolvedValueOnce({ status: 'cancelled' });
  renderApp();
  for (const name of ['New face', 'Camera', 'Open Settings', 'Camera']) await pressButton(name);
  expect(services.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Open Settings')).toBeNull();
  expect(screen.getByText('Choose a photo')).toBeOnTheScreen();
});

test('a failed write keeps the crop on screen for another attempt', async () => {
  renderApp();
  for (const name of ['New face', 'Photo Library']) await pressButton(name);
  services.storage.failWrites();
  await pressButton('Use photo');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  services.storage.stopFailing();
  await pressButton('Use photo');
  expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
});
