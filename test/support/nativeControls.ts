import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** Reports a size to every mounted view that waits for one, as the native layout pass does. */
export function emitLayouts() {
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

/** Waits until a user could press the control, then presses it `tapCount` times. */
export async function pressControl(name, { role = 'button', tapCount = 1 } = {}) {
  emitLayouts();
  const control = await screen.findByRole(role, { name, disabled: false });
  await waitFor(() => expect(acceptsTouches(control)).toBe(true));
  // One batch delivers every tap before the first has changed the screen.
  await act(async () => {
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) fireEvent.press(control);
  });
}
