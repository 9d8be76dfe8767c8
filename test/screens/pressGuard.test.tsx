import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Platform, View } from 'react-native';
import { SpringPressable } from '../../src/components/common/SpringPressable';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

let timestamp = 0;

function fireTap({ delayMs = 1000, pageX = 100 } = {}) {
  timestamp += delayMs;
  fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX, pageY: 100, timestamp } });
}

test.each([
  ['another control', { key: 'other' }, { delayMs: 150 }, 1],
  ['the same control with another label', { 'aria-label': 'Stop' }, { delayMs: 150 }, 1],
  ['a control with isRepeatable=false', { isRepeatable: false }, { delayMs: 150 }, 1],
  ['the same control', {}, { delayMs: 150 }, 2],
  ['another control after the interval', { key: 'other' }, { delayMs: 450 }, 2],
  ['another control at another position', { key: 'other' }, { delayMs: 150, pageX: 150 }, 2],
])('a second tap on %s', (_, secondProps, secondTap, expectedCallCount) => {
  const onPress = jest.fn();
  const { key = 'first', ...props } = secondProps;
  render(<SpringPressable key="first" aria-label="Record" onPress={onPress} />, { wrapper: View });
  fireTap();
  screen.rerender(<SpringPressable key={key} aria-label="Record" onPress={onPress} {...props} />);
  fireTap(secondTap);
  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

test('a control ignores presses until its action has settled', async () => {
  const onPress = jest.fn(async () => {});
  render(<SpringPressable onPress={onPress} />);
  fireTap();
  fireTap();
  expect(onPress).toHaveBeenCalledTimes(1);
  await act(async () => {});
  fireTap();
  expect(onPress).toHaveBeenCalledTimes(2);
});

test("a press uses the view's haptic feedback on Android, and an impact on iOS", () => {
  render(<SpringPressable onPress={() => {}} />);
  jest.clearAllMocks();
  fireTap();
  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledTimes(
    Number(Platform.OS === 'android'),
  );
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(Number(Platform.OS === 'ios'));
});
