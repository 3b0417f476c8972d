import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState, type ReactNode } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import type { ScannedBarcode } from '../../adapters/camera';
import { Button } from '../../components/button';
import { RowGroup } from '../../components/card';
import { IconCircle } from '../../components/icon-circle';
import { OfflineBanner } from '../../components/offline-banner';
import { SwitchRow } from '../../components/switch-row';
import { showToast } from '../../services/toast-store';
import { useIsNarrowLayout } from '../../shared/use-is-narrow-layout';
import { BarcodeEntrySheet } from './barcode-entry-sheet';
import { useBarcodeLookup, type ScanResult } from './barcode-queries';
import type { CameraStep } from './camera/camera-screen';
import { parseBarcode, type ParsedBarcode } from './parse-barcode';
import { useScannerStore } from './scanner-store';

const HINTS_BY_STATUS = {
  scanning: 'Point at a barcode',
  invalidCode: "That isn't a product barcode",
  typing: 'Point at a barcode',
  lookingUp: 'Looking it up…',
};

function describeLookupFailure(errorCode: string | null): string {
  if (errorCode === 'timeout') return 'Looking it up took too long.';
  if (errorCode === 'rate_limited') return 'Too many scans for now.';
  if (errorCode === 'network_error') return "You're offline.";
  return "We couldn't look it up.";
}

function BarcodePanel(): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const { isDateStepEnabled } = useScannerStore();
  return (
    <>
      <OfflineBanner message="Scan as usual, then type the name" />
      <RowGroup>
        <SwitchRow
          title="Scan the date too"
          leading={!isNarrow && <IconCircle icon={ScanText} />}
          value={isDateStepEnabled}
          onChange={(value) => void useScannerStore.setState({ isDateStepEnabled: value })}
        />
      </RowGroup>
    </>
  );
}

/** The camera step that takes a scanned or typed barcode and looks up its product. */
export function useBarcodeStep(onResult: (result: ScanResult) => void): CameraStep {
  const { haptics } = useAdapters();
  const barcodeLookup = useBarcodeLookup();
  const [status, setStatus] = useState<keyof typeof HINTS_BY_STATUS>('scanning');

  function lookUpBarcode(barcode: ParsedBarcode): void {
    setStatus('lookingUp');
    // Unlike a promise, this callback runs for the last call only, and not after the screen has closed.
    barcodeLookup.mutate(barcode, {
      onSuccess: (result) => {
        if (result.lookup.status === 'failed') {
          showToast(`${describeLookupFailure(result.lookup.errorCode)} Type the name instead.`);
        }
        onResult(result);
      },
    });
  }

  function handleBarcodeScanned(scannedBarcode: ScannedBarcode): void {
    if (status === 'typing' || status === 'lookingUp') return;
    const barcode = parseBarcode(scannedBarcode);
    if (!barcode) {
      setStatus('invalidCode');
      return;
    }
    haptics.playLightImpact();
    lookUpBarcode(barcode);
  }

  const isBusy = status === 'lookingUp';
  return {
    hint: HINTS_BY_STATUS[status],
    isBusy,
    onBarcodeScanned: handleBarcodeScanned,
    panel: <BarcodePanel />,
    footer: (
      <>
        <Button
          label="Type the number"
          variant="tonal"
          icon={Keyboard}
          isDisabled={isBusy}
          onPress={() => setStatus('typing')}
        />
        {status === 'typing' && (
          <BarcodeEntrySheet onSubmit={lookUpBarcode} onClose={() => setStatus('scanning')} />
        )}
      </>
    ),
  };
}
