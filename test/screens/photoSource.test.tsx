import '../support/deviceMocks';

import { render, screen, waitFor } from '@testing-library/react-native';
import { createApp } from '../../App';
import { createDeviceServices } from '../../src/services/device/deviceServices';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { createFakeWorkerServices } from '../fakes/workerServices';
import { pressControl } from '../support/nativeControls';

let services;
beforeEach(() => {
  services = { ...createDeviceServices(), storage: createMemoryStorage() };
});

function renderApp() {
  const App = createApp(services);
  render(<App />);
}

test('a pending camera result opens Crop, above Photo Source', async () => {
  const { photo } = await services.photoPicker.pickPhoto('camera');
  services.photoPicker.takePendingPhoto.mockResolvedValueOnce(photo);
  renderApp();
  expect(
    await screen.findByRole('button', { name: 'Use photo' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
});

test('a denial offers Open Settings until the picker opens again', async () => {
  services.photoPicker.pickPhoto
    .mockResolvedValueOnce({ status: 'denied' })
    .mockResolvedValueOnce({ status: 'cancelled' });
  renderApp();
  for (const name of ['New face', 'Camera', 'Open Settings', 'Camera']) await pressControl(name);
  expect(services.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Open Settings')).toBeNull();
  expect(screen.getByText('Choose a photo')).toBeOnTheScreen();
});

test('a failed write keeps the crop on screen for another attempt', async () => {
  renderApp();
  for (const name of ['New face', 'Photo Library']) await pressControl(name);
  services.storage.failWrites();
  await pressControl('Use photo');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  services.storage.stopFailing();
  await pressControl('Use photo');
  expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
});

test('a failed face search is not reported as no face, and offers Try again', async () => {
  const detectFaces = jest.fn(services.mediaWorker.detectFaces);
  detectFaces.mockRejectedValueOnce(new Error('first')).mockRejectedValueOnce(new Error('second'));
  Object.assign(services, createFakeWorkerServices({ detectFaces }));
  renderApp();
  for (const name of ['New face', 'Photo Library']) await pressControl(name);
  expect(await screen.findByText(/^The face finder could not load/)).toBeOnTheScreen();
  await pressControl('Try again');
  expect(await screen.findByText(/^Face found/)).toBeOnTheScreen();
});

test('Back from step 3 returns to Crop, and leaving Crop leaves no project', async () => {
  const listProjectKeys = async () =>
    (await services.storage.listKeys()).filter((key) => key.includes('/project/'));
  renderApp();
  for (const name of ['New face', 'Photo Library', 'Use photo', 'Back', 'Flip', 'Use photo'])
    await pressControl(name);
  expect(await listProjectKeys()).toHaveLength(1);
  for (const name of ['Back', 'Back']) await pressControl(name);
  expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
  await waitFor(async () => expect(await listProjectKeys()).toEqual([]));
});
