import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createCenteredCrop, flipCrop } from '../../src/core/crop/cropEditing';
import { proposeCrop } from '../../src/core/crop/faceCrop';
import { useCropEditor } from '../../src/hooks/photo/useCropEditor';
import { createDetectedFace } from '../fakes/detectionJobs';

const PHOTO = { width: 1200, height: 1600 };
const FACES = [createDetectedFace({ rotation: 12 })];

function renderCropEditor() {
  let resolveSearch;
  const faceSearch = new Promise((resolve) => (resolveSearch = resolve));
  const { result } = renderHook(() => useCropEditor(PHOTO, faceSearch));
  return { result, finishSearch: () => act(async () => resolveSearch(FACES)) };
}

beforeEach(() => void jest.useFakeTimers());

test('confirming before the face search ends gives the proposed crop', async () => {
  const { result, finishSearch } = renderCropEditor();
  const resolution = result.current.resolveCrop();
  await finishSearch();
  const expectedCrop = proposeCrop(FACES[0], PHOTO);
  expect(await resolution).toEqual({ crop: expectedCrop, faces: FACES });
  await waitFor(() => expect(result.current.displayedCrop.get()).toEqual(expectedCrop));
});

test('a late face search result does not overwrite an edit', async () => {
  const { result, finishSearch } = renderCropEditor();
  result.current.editCrop(flipCrop);
  await finishSearch();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(await result.current.resolveCrop()).toEqual({
    crop: flipCrop(createCenteredCrop(PHOTO)),
    faces: FACES,
  });
});
