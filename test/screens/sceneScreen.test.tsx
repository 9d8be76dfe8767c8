import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Image, Platform } from 'react-native';
import { SceneScreen } from '../../src/screens/SceneScreen';
import { createFakeExpoGlContext } from '../fakes/expoGlContext';
import { fakeHeadJobs } from '../fakes/headJobs';
import { createFakePhotoServices } from '../fakes/photoServices';
import { createFakeWorkerServices } from '../fakes/workerServices';
import { AppProviders } from '../support/AppProviders';
import { pressControl } from '../support/nativeControls';
import { commitModel, createNewProject, openProjectStore } from '../support/projectFixtures';

jest.mock('expo-gl', () => ({ GLView: 'GLView' }));

const Stack = createNativeStackNavigator();

async function renderScene(jobs = {}) {
  const { storage, store, actions } = await openProjectStore();
  const projectId = await actions.createProject(createNewProject());
  const audioPlayback = { getPositionMs: () => 0, stop: jest.fn() };
  const services = {
    storage,
    ...createFakePhotoServices(),
    ...createFakeWorkerServices({ ...fakeHeadJobs, ...jobs }),
    playAudio: jest.fn(async () => audioPlayback),
  };
  render(
    <AppProviders services={services} store={store}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Scene" component={SceneScreen} initialParams={{ projectId }} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return {
    services,
    audioPlayback,
    actions,
    getProject: () => store.getState().records[projectId].project,
  };
}

/** Lays the newest canvas out and gives it `gl`, as the native view does. */
async function attachContext(gl = createFakeExpoGlContext()) {
  const canvas = screen
    .getByTestId('scene-head')
    .findAll((node) => node.type === 'View' && node.props.onLayout)
    .at(-1);
  fireEvent(canvas, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } });
  await act(async () => screen.UNSAFE_getAllByType('GLView').at(-1).props.onContextCreate(gl));
  return gl;
}

function waitForHead() {
  return waitFor(() => expect(screen.getByTestId('scene-head')).not.toBeBusy());
}

function setAppState(appState) {
  return act(async () => {
    AppState.currentState = appState;
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState);
  });
}

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSize) => onSize(1024, 1536));
  // fiber constructs the deprecated THREE.Clock.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test("fiber's native canvas uploads file textures, and is rebuilt after the background", async () => {
  await renderScene();
  const firstContext = await attachContext();
  await waitForHead();
  const textureUris = firstContext.texSubImage2D.mock.calls.map((call) => call.at(-1).localUri);
  expect(textureUris).toContainEqual(expect.stringMatching(/^file:\/\/.+texture\.jpg$/));
  expect(firstContext.pixelStorei).not.toHaveBeenCalledWith('UNPACK_FLIP_Y_WEBGL', true);
  expect(firstContext.drawElements).toHaveBeenCalled();
  expect(firstContext.flushEXP.mock.calls.length > 0).toBe(Platform.OS === 'android');

  await setAppState('background');
  firstContext.endFrameEXP.mockClear();
  await setAppState('active');
  const hasSpinner = screen.queryByText('Preparing your 3D face') !== null;
  expect(hasSpinner).toBe(Platform.OS === 'android');
  const secondContext = await attachContext();
  await waitForHead();
  expect(secondContext.endFrameEXP).toHaveBeenCalled();
  expect(firstContext.endFrameEXP).not.toHaveBeenCalled();
  expect(screen.UNSAFE_getAllByType('GLView')).toHaveLength(1);
});

test('a failed generation and a failed frame each offer Try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const generateModel = jest.fn(fakeHeadJobs.generateModel).mockRejectedValueOnce(new Error());
  await renderScene({ generateModel });
  expect(await screen.findByText('Could not show your 3D face')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Video' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Edit Points' })).toBeEnabled();

  await pressControl('Try again');
  const failingContext = createFakeExpoGlContext();
  failingContext.drawElements.mockImplementation(() => {
    throw new Error('EXGL: drawElements failed');
  });
  await attachContext(failingContext);
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

  await pressControl('Try again');
  await attachContext();
  await waitForHead();
  console.error.mockRestore();
});

test('speech stops a loop, and is stopped by Switch and the background but not by a wink', async () => {
  const { services, audioPlayback } = await renderScene();
  const playPhrase = async () => {
    services.playAudio.mockClear();
    await pressControl('Hello');
    await waitFor(() => expect(services.playAudio).toHaveBeenCalled());
  };
  await pressControl('Animation');
  fireEvent.press(screen.getByRole('switch', { name: 'Loop' }));
  await pressControl('Anger');
  await pressControl('Speech');
  await playPhrase();
  await pressControl('Speech');
  expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull();

  await pressControl('Eyes');
  expect(audioPlayback.stop).not.toHaveBeenCalled();
  await pressControl('Switch');
  expect(audioPlayback.stop).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Switch' })).toBeSelected();

  await pressControl('Speech');
  await playPhrase();
  await setAppState('background');
  expect(audioPlayback.stop).toHaveBeenCalledTimes(2);
});

test('Wink right eye is offered while a sheet is open', async () => {
  await renderScene();
  await pressControl('Animation');
  await pressControl('Eyes');
  expect(screen.getByRole('button', { name: 'Anger' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Wink right eye' })).toBeOnTheScreen();
});

test("a screen reader's blend is saved, and deleting the friend selects the plain head", async () => {
  const { actions, getProject } = await renderScene();
  const friendId = await act(() => actions.createProject(createNewProject()));
  await act(() => commitModel(actions, friendId));
  await pressControl('Switch');
  await pressControl('Face 2', { role: 'radio' });
  await waitFor(() => expect(screen.getByRole('button', { name: 'Switch' })).toBeSelected());
  await act(async () => fireEvent(screen.getByLabelText('Blend'), 'valueChange', 0.4));
  expect(getProject()).toMatchObject({ friendId, switchBlend: 0.4 });

  await act(() => actions.deleteProject(friendId));
  expect(screen.getByRole('radio', { name: 'Plain head' })).toBeChecked();
  await screen.findByRole('button', { name: 'Switch', disabled: false });
});
