import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** A see-through window over the whole screen. It holds the focus and takes Back and Escape. */
export function ClearModal(props: ModalProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      {...props}
    />
  );
}
