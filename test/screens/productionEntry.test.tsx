import '../support/deviceMocks';
import '../../index';

import { readdirSync } from 'node:fs';
import { join } from 'node:path';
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

const renderedScreenNames = new Set();

async function pressButton(name, tapCount = 1) {
  emitLayouts();
  const button = await screen.findByRole('button', { name, disabled: false });
  await waitFor(() => expect(acceptsTouches(button)).toBe(true));
  for (const { props } of screen.UNSAFE_root.findAll(({ props }) => props.route?.name))
    renderedScreenNames.add(props.route.name);
  // One batch delivers both taps before the first has changed the screen.
  await act(async () => {
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) fireEvent.press(button);
  });
}

async function visitAboutPages() {
  await pressButton('About', 2);
  for (const [page, expectedText] of [
    ['Help', 'Choosing a photo'],
    ['Privacy', 'Facelet collects nothing'],
    ['Licences', 'Head and hairstyles'],
  ]) {
    await pressButton(page, 2);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    await pressButton('Back', 2);
  }
  await pressButton('Back', 2);
}

async function createHead() {
  for (const name of ['New face', 'Photo Library', 'Use photo', 'Next']) await pressButton(name, 2);
  for (const name of ['Animation', 'Surprise', 'Speech']) await pressButton(name);
  expect(await screen.findByRole('radio', { name: 'Phrases' })).toBeChecked();
  const gl = createFakeExpoGlContext();
  await act(async () => screen.UNSAFE_getByType('GLView').props.onContextCreate(gl));
  await waitFor(() => expect(gl.endFrameEXP).toHaveBeenCalled());
}

async function saveVideo() {
  for (const name of ['Hair', 'Save', 'Video', 'Render']) await pressButton(name, 2);
  expect(await screen.findByText(/^Saved to your photo library/)).toBeOnTheScreen();
  expect(requestPermissionsAsync.mock.calls).toEqual([[true, []]]);
  expect(Asset.create.mock.calls).toEqual([[expect.stringMatching(/^file:\/\/.+\.mp4$/)]]);
}

test('a photo becomes a saved video, every screen renders, and a double tap acts once', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSize) => onSize(1024, 1536));
  jest.spyOn(console, 'error');
  // fiber constructs the deprecated THREE.Clock.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  render(<App />);
  expect(await screen.findByText('No faces yet')).toBeOnTheScreen();

  await visitAboutPages();
  await createHead();
  await saveVideo();
  await pressButton('Back', 2);
  await pressButton('Back', 2);

  expect(await screen.findAllByRole('button', { name: /^Face \d$/ })).toHaveLength(1);
  expect([...renderedScreenNames].map((name) => `${name}Screen.tsx`).sort()).toEqual(
    readdirSync(join(__dirname, '../../src/screens')).sort(),
  );
  // FlashList and animations update on their own timers, which only a test environment reports.
  const errors = console.error.mock.calls.filter(
    ([message]) => !String(message).includes('not wrapped in act'),
  );
  expect(errors).toEqual([]);
});
