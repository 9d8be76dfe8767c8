import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Backdrop } from '../../src/components/common/Backdrop';
import { Sheet } from '../../src/components/common/Sheet';
import { CropTools } from '../../src/components/photo/CropTools';
import { FaceOption } from '../../src/components/photo/FaceOption';
import { FaceSelector } from '../../src/components/photo/FaceSelector';
import { ProjectMenu } from '../../src/components/projects/ProjectMenu';
import { ProjectStoreContext } from '../../src/contexts/ProjectStoreContext';
import { createCenteredCrop } from '../../src/core/crop/cropEditing';
import { getPhotoToCropMatrix, transformPoint } from '../../src/core/crop/cropTransform';
import { createDetectedFace } from '../fakes/detectionJobs';
import { FAKE_DECODED_PHOTO } from '../fakes/photoServices';
import { pressControl } from '../support/nativeControls';
import { openProjectStore } from '../support/projectFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderRenameDialog() {
  const onFinish = jest.fn();
  render(
    <ProjectStoreContext value={(await openProjectStore()).store}>
      <ProjectMenu project={{ name: 'Face 1' }} onFinish={onFinish} />
    </ProjectStoreContext>,
  );
  await pressControl('Rename');
  return onFinish;
}

test('a sheet closes after a long downward drag, but not after a short or upward one', () => {
  const onClose = jest.fn();
  render(<Sheet isVisible title="View" onClose={onClose} />);
  const dragHeader = (distance) => {
    const header = screen.getByRole('heading');
    fireEvent(header, 'responderGrant', { nativeEvent: { pageY: 500 } });
    fireEvent(header, 'responderRelease', { nativeEvent: { pageY: 500 + distance } });
  };

  [20, -100].forEach(dragHeader);
  expect(onClose).not.toHaveBeenCalled();
  dragHeader(100);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a tap outside Rename closes it only while the name is unchanged', async () => {
  const onFinish = await renderRenameDialog();
  const typeAndPressBackdrop = (text) => {
    fireEvent.changeText(screen.getByLabelText('Name'), text);
    const backdrop = screen.UNSAFE_getByType(Backdrop).findByType('View');
    ['pressIn', 'press'].forEach((eventName) => fireEvent(backdrop, eventName));
  };

  typeAndPressBackdrop('Grandma');
  expect(onFinish).not.toHaveBeenCalled();
  typeAndPressBackdrop('Face 1');
  expect(onFinish).toHaveBeenCalledTimes(1);
});

test("a field's error is announced to screen readers", async () => {
  await renderRenameDialog();
  fireEvent.changeText(screen.getByLabelText('Name'), 'x'.repeat(41));
  await pressControl('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Use 40 characters or fewer.',
  );
});

test("Crop's buttons move and rotate the photo in their stated directions", async () => {
  const photo = { width: 1000, height: 1000 };
  let crop = createCenteredCrop(photo);
  const actions = { editCrop: (updateCrop) => (crop = updateCrop(crop)) };
  render(<CropTools session={{ opened: { photo }, faces: [] }} actions={actions} isFineTuning />);

  for (const name of ['Rotate right', 'Move right', 'Move up']) await pressControl(name);

  const [center, top] = [500, 0].map((y) =>
    transformPoint(getPhotoToCropMatrix(crop, 100), { x: 500, y }),
  );
  expect(center).toEqual({ x: expect.closeTo(53), y: expect.closeTo(47) });
  expect(top.x).toBeGreaterThan(center.x + 1);
});

test.each([288, 358])('a person selector that overflows width=%i ends in half a cell', (width) => {
  const faces = Array(8).fill({ ...createDetectedFace(), advice: null });
  render(
    <FaceSelector photo={FAKE_DECODED_PHOTO} faces={faces} selectedIndex={0} onSelect={() => {}} />,
  );
  fireEvent(screen.getByLabelText('Face to use'), 'layout', { nativeEvent: { layout: { width } } });
  const cellStyle = StyleSheet.flatten(
    screen.UNSAFE_getAllByType(FaceOption)[0].parent.props.style,
  );
  expect((width / cellStyle.width) % 1).toBeCloseTo(0.5);
});
