import {
  memo,
  useCallback,
  useLayoutEffect,
  useRef,
  type ComponentType,
  type ReactElement,
} from 'react';

/**
 * Like `memo`, but a new `onPress` does not render `Control` again: it receives one stable function
 * that calls the latest handler.
 */
export function memoizeControl<Props extends { onPress: () => void }>(
  Control: ComponentType<Props>,
): ComponentType<Props> {
  const MemoizedControl = memo(Control) as ComponentType<Props>;
  return function StableControl(props: Props): ReactElement {
    const onPressRef = useRef(props.onPress);
    useLayoutEffect(() => {
      onPressRef.current = props.onPress;
    });
    const handlePress = useCallback(() => onPressRef.current(), []);
    return <MemoizedControl {...props} onPress={handlePress} />;
  };
}
