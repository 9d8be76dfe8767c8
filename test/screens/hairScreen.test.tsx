import { render, screen } from '@testing-library/react-native';
import { HAIR_STYLES } from '../../src/data/hairStyles';
import { HairScreen } from '../../src/screens/HairScreen';
import { fakeHeadJobs } from '../fakes/headJobs';
import { createFakeWorkerServices } from '../fakes/workerServices';
import { AppProviders } from '../support/AppProviders';
import { pressControl } from '../support/nativeControls';
import { commitModel, createNewProject, openProjectStore } from '../support/projectFixtures';

test('a failed render offers Try again, which keeps the unsaved style', async () => {
  const { storage, store, actions, getRecords } = await openProjectStore();
  const projectId = await actions.createProject(createNewProject());
  await commitModel(actions, projectId);
  const renderImages = jest.fn(fakeHeadJobs.renderImages);
  const navigation = { isFocused: () => true, goBack: jest.fn() };
  render(
    <AppProviders
      services={{ storage, ...createFakeWorkerServices({ renderImages }) }}
      store={store}
    >
      <HairScreen navigation={navigation} route={{ params: { projectId } }} />
    </AppProviders>,
  );
  await screen.findByRole('img', { name: 'Your face with your own hair', busy: false });

  await pressControl('Next style');
  renderImages.mockRejectedValueOnce(new Error('WebGL context lost'));
  await pressControl('Next style');
  expect(await screen.findByText('Could not show your hair')).toBeOnTheScreen();

  await pressControl('Try again');
  const [, { id, name }] = HAIR_STYLES;
  await screen.findByRole('img', { name: `Your face with the ${name} hairstyle`, busy: false });
  await pressControl('Save');
  expect(getRecords()[projectId].project.hairStyleId).toBe(id);
  expect(navigation.goBack).toHaveBeenCalledTimes(1);
});
