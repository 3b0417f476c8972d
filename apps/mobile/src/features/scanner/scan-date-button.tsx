import ScanText from 'lucide-react-native/icons/scan-text';
import { useState, type ReactNode } from 'react';
import { Keyboard, Modal } from 'react-native';
import { Button } from '../../components/button';
import { StackHeader } from '../../components/headers';
import { TextButton } from '../../components/text-button';
import type { IsoDate } from '../../shared/dates';
import { CameraScreen } from './camera/camera-screen';
import { useDateStep } from './use-date-step';

interface ScanDateButtonProps {
  onConfirmDate: (date: IsoDate) => void;
}

function DateScannerModal({
  onConfirmDate,
  onClose,
}: ScanDateButtonProps & { onClose: () => void }): ReactNode {
  const dateStep = useDateStep({ onConfirmDate, onSkip: onClose });
  return (
    <Modal
      aria-label="Scan date"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <CameraScreen
        header={<StackHeader title="Scan date" exit="close" onExit={onClose} />}
        step={dateStep}
        fallbackAction={<Button label="Pick the date instead" variant="tonal" onPress={onClose} />}
      />
    </Modal>
  );
}

/** Opens the camera in a modal, so that the form around the button keeps its input. */
export function ScanDateButton({ onConfirmDate }: ScanDateButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton
        label="Scan date"
        icon={ScanText}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <DateScannerModal
          onConfirmDate={(date) => {
            setIsOpen(false);
            onConfirmDate(date);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
