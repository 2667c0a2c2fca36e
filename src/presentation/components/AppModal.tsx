import { useContext, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { IsCoveredContext } from '../providers/contexts';

interface AppModalProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A Modal draws above everything, so this one hides for the call screen and the lock. */
export function AppModal({ label, onClose, children }: AppModalProps) {
  const isCovered = useContext(IsCoveredContext);
  return (
    <Modal
      aria-label={label}
      visible={!isCovered}
      transparent
      statusBarTranslucent
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      {children}
    </Modal>
  );
}
