import type { ReactElement } from 'react';
import { DialogCard, type DialogCardProps } from './DialogCard';
import { Overlay } from './Overlay';

interface DialogProps extends DialogCardProps {
  isVisible: boolean;
}

/** A `DialogCard` in a modal of its own. */
export function Dialog({ isVisible, ...cardProps }: DialogProps): ReactElement {
  return (
    <Overlay
      isVisible={isVisible}
      label={cardProps.title}
      placement="center"
      isModal
      onClose={cardProps.onCancel}
    >
      <DialogCard {...cardProps} />
    </Overlay>
  );
}
