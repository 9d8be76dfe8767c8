import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

interface AlertTextProps extends Omit<ComponentProps<typeof AppText>, 'children'> {
  message: string;
}

/** Text that a screen reader speaks when it appears. On a phone, the role alone does not do that. */
export function AlertText({ message, ...textProps }: AlertTextProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" variant="small" {...textProps}>
      {message}
    </AppText>
  );
}
