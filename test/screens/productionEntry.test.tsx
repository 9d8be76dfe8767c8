import '../support/deviceMocks';
import '../../index';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Image, StyleSheet } from 'react-native';
import { createFakeExpoGlContext } from '../fakes/expoGlContext';

const [[App]] = registerRootComponent.mock.calls;

/** Reports a size to every mounted view that waits for one, as the native layout pass does. */
function emitLayouts() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 600 } };
  for (const view of screen.UNSAFE_root.findAll(
    (node) => node.type === 'View' && node.props.onLayout,
  )) {
    fireEvent(view, 'layout', { nativeEvent, persist: () => {} });
  }
}

function acceptsTouches(node) {
  const pointerEvents =
    node.props.pointerEvents ?? StyleSheet.flatten(node.props.style)?.pointerEvents;
  return pointerEvents !== 'none' && (!node.parent || acceptsTouches(node.parent));
}

async function pressButton(name) {
  emitLayouts();
  const button = await screen.findByRole('button', { name, disabled: false });
  await waitFor(() => expect(acceptsTouches(button)).toBe(true));
  fireEvent.press(button);
}

beforeEach(() => void jest.spyOn(console, 'error'));
afterEach(() => {
  // FlashList and animations update on their own timers, which only a test environment reports.
  const errors = console.error.mock.calls.filter(
    ([message]) => !String(message).includes('not wrapped in act'),
  );
  expect(errors).toEqual([]);
});

test('the About pages render', async () => {
  render(<App />);
  expect(await screen.findByText('No faces yet')).toBeOnTheScreen();
  await pressButton('About');
  for (const [page, expectedText] of [
    ['Help', 'Choosing a photo'],
    ['Privacy', 'Facelet collects nothing'],
    ['Licences', 'Head and hairstyles'],
  ]) {
    await pressButton(page);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    await pressButton('Back');
  }
});

test('a photo passes through every other screen and becomes a saved video', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSize) => onSize(1024, 1536));
  // fiber constructs the deprecated THREE.Clock.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  render(<App />);
  for (const name of [
    'New face',
    'Photo Library',
    'Use photo',
    'Next',
    'Animation',
    'Surprise',
    'Speech',
  ]) {
    await pressButton(name);
  }
  expect(await screen.findByRole('radio', { name: 'Phrases' })).toBeChecked();
  const gl = createFakeExpoGlContext();
  await act(async () => screen.UNSAFE_getByType('GLView').props.onContextCreate(gl));
  await waitFor(() => expect(gl.endFrameEXP).toHaveBeenCalled());

  for (const name of ['Hair', 'Save', 'Video', 'Render']) await pressButton(name);
  expect(await screen.findByText(/^Saved to your photo library/)).toBeOnTheScreen();
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/^file:\/\/.+\.mp4$/));

  await pressButton('Back');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Face 1' })).toBeOnTheScreen();
});
