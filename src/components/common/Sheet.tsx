import type { ReactElement } from 'react';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** A `SheetPanel` that slides in and out. */
export function Sheet(props: SheetPanelProps): ReactElement {
  const { isVisible, title, isModal = true, onClose } = props;
  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      placement="bottom"
      isModal={isModal}
      onClose={onClose}
    >
      <SheetPanel {...props} />
    </Overlay>
  );
}
