import { render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createApp } from '../../App';
import { createFakeExportServices } from '../fakes/exportServices';
import { fakeHeadJobs } from '../fakes/headJobs';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { createFakePhotoServices } from '../fakes/photoServices';
import { createFakePickerServices } from '../fakes/pickerServices';
import { createFakeSpeechJobs, createFakeSpeechServices } from '../fakes/speechServices';
import { createFakeWorkerServices } from '../fakes/workerServices';
import { pressControl } from '../support/nativeControls';

jest.mock('expo-gl', () => ({ GLView: 'GLView' }));
jest.mock('expo-video', () => jest.requireActual('../fakes/expoVideo').fakeExpoVideo);

test('Video during a recording saves it and opens Export with it selected', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSize) => onSize(1024, 1536));
  const App = createApp({
    storage: createMemoryStorage(),
    ...createFakeExportServices(),
    ...createFakePhotoServices(),
    ...createFakePickerServices(),
    ...createFakeSpeechServices(),
    ...createFakeWorkerServices({ ...fakeHeadJobs, ...createFakeSpeechJobs() }),
  });
  render(<App />);
  for (const name of ['New face', 'Use Default Face', 'Next', 'Speech']) await pressControl(name);
  await pressControl('Record', { role: 'radio' });
  await pressControl('Record');
  await screen.findByRole('button', { name: 'Stop' });
  await pressControl('Video');
  await screen.findByRole('heading', { name: 'Export' });
  expect(screen.getByText(/Recording 1/)).toBeOnTheScreen();
  expect(screen.queryByText('Hello')).toBeNull();
});
