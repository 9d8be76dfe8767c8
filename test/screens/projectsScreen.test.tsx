import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { ProjectsScreen } from '../../src/screens/ProjectsScreen';
import { WebAssemblyUnavailableError } from '../../src/services/mediaWorker/errors';
import { createFakePhotoServices } from '../fakes/photoServices';
import { createFakePickerServices } from '../fakes/pickerServices';
import { createFakeWorkerServices } from '../fakes/workerServices';
import { AppProviders } from '../support/AppProviders';
import { pressControl } from '../support/nativeControls';
import { createNewProject, openProjectStore } from '../support/projectFixtures';

const Stack = createNativeStackNavigator();

/** Renders the screen with one stored project, whose JSON is replaced by `recordJson` if given. */
async function renderProjects({ recordJson, jobs } = {}) {
  const { storage, actions } = await openProjectStore();
  const projectId = await actions.createProject(createNewProject());
  if (recordJson) await storage.writeValue(`facelet/project/${projectId}`, recordJson);
  const services = {
    storage,
    ...createFakePhotoServices(),
    ...createFakePickerServices(),
    ...createFakeWorkerServices(jobs),
  };
  render(
    <AppProviders services={services} store={(await openProjectStore(storage)).store}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Projects" component={ProjectsScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return storage;
}

test.each(['Rename', 'Delete'])('%s opens in the modal that is already presented', async (name) => {
  await renderProjects();
  await pressControl('More for Face 1');
  const presentedModal = screen.UNSAFE_getByType(Modal).instance;

  await pressControl(name);

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).instance === presentedModal).toBe(true);
});

test("Rename's field takes the focus when it mounts in the presented modal", async () => {
  await renderProjects();
  await pressControl('More for Face 1');
  expect(screen.queryByDisplayValue('Face 1')).toBeNull();
  await pressControl('Rename');
  expect(screen.getByDisplayValue('Face 1')).toHaveProp('autoFocus', true);
});

test.each([
  ['{', /is damaged/],
  ['{"schemaVersion":99}', /from a newer version/],
])(
  'the record %s is explained and can be deleted with its files',
  async (recordJson, expectedText) => {
    const { contents } = await renderProjects({ recordJson });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();

    for (const name of ['Delete this face', 'Delete']) await pressControl(name);

    await waitFor(() => expect(screen.queryByText(expectedText)).toBeNull());
    expect([...contents.values.keys(), ...contents.files.keys()]).toEqual(['facelet/index']);
  },
);

test('the warm-up starts on Projects, which explains Lockdown Mode', async () => {
  const warmUpDetection = () => Promise.reject(new WebAssemblyUnavailableError());
  await renderProjects({ jobs: { warmUpDetection } });
  expect(await screen.findByText(/^Lockdown Mode/)).toBeOnTheScreen();
});
