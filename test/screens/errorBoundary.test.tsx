import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/components/common/ErrorBoundary';

test('a render error shows Try again, which mounts the content anew', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Injected render error');
    return <Text>Content</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  shouldThrow = false;
  fireEvent.press(retryButton);
  expect(screen.getByText('Content')).toBeOnTheScreen();
});
