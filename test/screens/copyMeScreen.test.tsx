import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { CopyMeScreen } from '../../src/screens/CopyMeScreen';
import { fakeHeadJobs } from '../fakes/headJobs';
import { createFakeWorkerServices } from '../fakes/workerServices';
import { AppProviders } from '../support/AppProviders';
import { emitLayouts } from '../support/nativeControls';
import { createNewProject, openProjectStore } from '../support/projectFixtures';

jest.mock('expo-gl', () => ({ GLView: 'GLView' }));

const Stack = createNativeStackNavigator();

async function renderCopyMe(requestCameraPermission, trackFace) {
  const { storage, store, actions } = await openProjectStore();
  const projectId = await actions.createProject(createNewProject());
  const services = {
    storage,
    ...createFakeWorkerServices({ ...fakeHeadJobs, trackFace }),
    requestCameraPermission,
    hasCameraPermission: async () => false,
  };
  render(
    <AppProviders services={services} store={store}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="CopyMe" component={CopyMeScreen} initialParams={{ projectId }} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await act(async () => {});
}

beforeEach(() => {
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSize) => onSize(1024, 1536));
});

function countGlViews() {
  emitLayouts();
  return screen.UNSAFE_queryAllByType('GLView').length;
}

test.each([true, false])(
  'the GLView mounts only after the camera prompt resolves with isGranted=%s',
  async (isGranted) => {
    let resolvePrompt;
    await renderCopyMe(
      () => new Promise((resolve) => (resolvePrompt = resolve)),
      () => new Promise(() => {}),
    );
    expect(countGlViews()).toBe(0);

    await act(async () => resolvePrompt(isGranted));

    expect(countGlViews()).toBe(1);
  },
);

test.each([
  ['missing', /^No camera was found/],
  ['busy', /^Another app is using the camera/],
])('a %s camera is explained, with Try again', async (captureEnd, expectedText) => {
  await renderCopyMe(
    async () => true,
    async () => captureEnd,
  );
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});
