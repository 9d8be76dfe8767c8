import '../support/deviceMocks';
import '../../index';

import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Image } from 'react-native';
import { createFakeExpoGlContext } from '../fakes/expoGlContext';
import { pressControl } from '../support/nativeControls';

const [[App]] = registerRootComponent.mock.calls;

const renderedScreenNames = new Set();

async function pressButton(name, tapCount = 1) {
  await pressControl(name, { tapCount });
  for (const { props } of screen.UNSAFE_root.findAll(({ props }) => props.route?.name))
    renderedScreenNames.add(props.route.name);
}

async function visitAboutPages() {
  await pressButton('About', 2);
  for (const [page, expectedText] of [
    ['Help', 'Choosing a photo'],
    ['Privacy', 'Facelet collects nothing'],
    ['Check this phone', 'Finding a face'],
    ['Licences', 'The head'],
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

async function visitCopyMe() {
  await pressButton('Speech');
  await pressButton('Copy me', 2);
  expect(await screen.findByText(/allow Facelet to use the camera/)).toBeOnTheScreen();
  await pressButton('Back', 2);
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
  await visitCopyMe();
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
