import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Image, Modal } from 'react-native';
import { createApp } from '../../App';
import { createFakeExportServices, suspendNextExport } from '../fakes/exportServices';
import { fakeHeadJobs } from '../fakes/headJobs';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { createFakePhotoServices } from '../fakes/photoServices';
import { createFakePickerServices } from '../fakes/pickerServices';
import { createFakeSpeechJobs, createFakeSpeechServices } from '../fakes/speechServices';
import { createFakeWorkerServices } from '../fakes/workerServices';
import { pressControl } from '../support/nativeControls';

jest.mock('expo-gl', () => ({ GLView: 'GLView' }));
jest.mock('expo-video', () => jest.requireActual('../fakes/expoVideo').fakeExpoVideo);

const EDITOR_STEPS = ['New face', 'Use Default Face'];
const SCENE_STEPS = [...EDITOR_STEPS, 'Next'];

/** Starts the app and presses the buttons in `buttonNames`. */
async function startApp(buttonNames) {
  const services = {
    storage: createMemoryStorage(),
    ...createFakeExportServices(),
    ...createFakePhotoServices(),
    ...createFakePickerServices(),
    ...createFakeSpeechServices(),
    ...createFakeWorkerServices({
      ...fakeHeadJobs,
      ...createFakeSpeechJobs(),
    }),
  };
  const App = createApp(services);
  render(<App />);
  for (const name of buttonNames) await pressControl(name);
  return services;
}

async function readStoredRecord(storage) {
  const key = (await storage.listKeys()).find((name) => name.includes('/project/'));
  return JSON.parse((await storage.readValues([key]))[0]);
}

/** Android sends the key to a visible modal's window, and otherwise to the activity. */
function pressHardwareBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).find(({ props }) => props.visible);
  return act(async () =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

const findHeading = (name) => screen.findByRole('heading', { name });
const waitUntilClosed = (role, name) =>
  waitFor(() => expect(screen.queryAllByRole(role, { name }).length).toBe(0));

beforeEach(() => {
  jest.spyOn(BackHandler, 'exitApp').mockReset();
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSize) => onSize(1024, 1536));
});

test('Crop returns to Photo Source, then Projects, and only Projects exits the app', async () => {
  await startApp(['New face', 'Photo Library']);
  for (const heading of ['Centre the face', 'Choose a photo', 'No faces yet']) {
    await findHeading(heading);
    expect(BackHandler.exitApp).not.toHaveBeenCalled();
    await pressHardwareBack();
  }
  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});

test('the editor leaves fine-tuning first, then returns to Projects', async () => {
  await startApp(EDITOR_STEPS);
  await pressControl('Nose', { role: 'radio' });
  await pressControl('Fine-tune');

  await pressHardwareBack();
  expect(screen.getByRole('button', { name: 'Fine-tune' })).toBeOnTheScreen();
  await pressHardwareBack();
  expect(await screen.findByRole('button', { name: 'Face 1' })).toBeOnTheScreen();
});

test('the project menu and its dialogs close without changing the project', async () => {
  const { storage } = await startApp(EDITOR_STEPS);
  await findHeading('Check outlines');
  await pressHardwareBack();
  await pressControl('More for Face 1');
  await pressHardwareBack();
  await waitUntilClosed('button', 'Rename');

  for (const action of ['Rename', 'Delete']) {
    await pressControl('More for Face 1');
    await pressControl(action);
    await screen.findByRole('button', { name: 'Cancel' });
    if (action === 'Rename') fireEvent.changeText(screen.getByLabelText('Name'), 'Unsaved');
    await pressHardwareBack();
    await waitUntilClosed('button', 'Cancel');
  }
  expect((await readStoredRecord(storage)).project.name).toBe('Face 1');
  expect(BackHandler.exitApp).not.toHaveBeenCalled();
});

test("a new project's scene closes its sheet, keeps a recording, then returns to Projects", async () => {
  const { storage } = await startApp([...SCENE_STEPS, 'Animation']);
  await pressHardwareBack();
  expect(screen.getByRole('button', { name: 'Animation' })).toBeCollapsed();

  await pressControl('Speech');
  await pressControl('Record', { role: 'radio' });
  await pressControl('Record');
  await screen.findByRole('button', { name: 'Stop' });
  await pressHardwareBack();
  expect(screen.getByRole('button', { name: 'Speech' })).toBeCollapsed();
  await waitFor(async () => expect((await readStoredRecord(storage)).speechClips).toHaveLength(1));

  await pressHardwareBack();
  expect(await findHeading('Facelet')).toBeOnTheScreen();
});

test('Hair discards unsaved changes and returns to the scene', async () => {
  const { storage } = await startApp([...SCENE_STEPS, 'Animation', 'Hair', 'Next style']);

  await pressHardwareBack();

  expect(await findHeading('Face 1')).toBeOnTheScreen();
  expect((await readStoredRecord(storage)).project.hairStyleId).toBeNull();
});

test('rendering is cancelled with the options kept, and a result returns to the scene', async () => {
  const { storage, mediaWorker } = await startApp([...SCENE_STEPS, 'Video']);
  void suspendNextExport(mediaWorker);
  await pressControl('Switch', { role: 'checkbox' });
  await pressControl('Render');
  await screen.findByRole('progressbar', { value: { now: 40 } });

  await pressHardwareBack();
  expect(await screen.findByRole('checkbox', { name: 'Switch' })).toBeChecked();

  await pressControl('Render');
  await screen.findByText('Saved to your photo library');
  await pressHardwareBack();
  expect(await findHeading('Face 1')).toBeOnTheScreen();
  const { exports } = await readStoredRecord(storage);
  expect(exports.map(({ state }) => state).sort()).toEqual(['cancelled', 'done']);
});
