import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { memoizeControl } from '../../src/components/common/memoizeControl';
import { SpringPressable } from '../../src/components/common/SpringPressable';

const FRAME_DURATION_MS = 20;

const advanceFrame = () => act(() => jest.advanceTimersByTime(FRAME_DURATION_MS));
const fireEvents = (...names) =>
  names.forEach((name) => fireEvent(screen.getByRole('button'), name));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a tap shorter than a frame acts after that frame', () => {
  const onPress = jest.fn();
  render(<SpringPressable onPress={onPress} />);
  fireEvents('pressIn', 'pressOut', 'press');
  expect(onPress).not.toHaveBeenCalled();
  advanceFrame();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a tap whose pressed state has been drawn acts on release', () => {
  const onPress = jest.fn();
  render(<SpringPressable onPress={onPress} />);
  fireEvents('pressIn');
  advanceFrame();
  fireEvents('pressOut', 'press');
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('two taps in one frame act once each, in order', () => {
  const onPress = jest.fn();
  render(<SpringPressable onPress={onPress} />);
  fireEvents('pressIn', 'pressOut', 'press', 'pressIn', 'pressOut', 'press');
  expect(onPress).toHaveBeenCalledTimes(1);
  advanceFrame();
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a memoized control calls its latest handler without rendering again', () => {
  const renderControl = jest.fn((props) => <SpringPressable {...props} />);
  const Control = memoizeControl(renderControl);
  const [staleHandler, latestHandler] = [jest.fn(), jest.fn()];
  render(<Control onPress={staleHandler} />);
  screen.rerender(<Control onPress={latestHandler} />);
  fireEvents('press');
  expect(renderControl).toHaveBeenCalledTimes(1);
  expect(staleHandler).not.toHaveBeenCalled();
  expect(latestHandler).toHaveBeenCalledTimes(1);
});
