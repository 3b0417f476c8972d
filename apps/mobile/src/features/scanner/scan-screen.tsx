import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import { StackHeader } from '../../components/headers';
import type { IsoDate } from '../../shared/dates';
import { AddModeSwitch } from '../inventory/add-modes';
import type { ScanResult } from './barcode-queries';
import { CameraScreen } from './camera/camera-screen';
import { ProductCard } from './product-card';
import { ScannedItemForm } from './scanned-item-form';
import { useScannerStore } from './scanner-store';
import { useBarcodeStep } from './use-barcode-step';
import { useDateStep } from './use-date-step';

/** One camera session: the barcode, then the printed date if the user has enabled that step. */
function ProductScanner({ onComplete }: { onComplete: (scan: ScanResult) => void }): ReactNode {
  const [undatedScan, setUndatedScan] = useState<ScanResult | null>(null);

  const barcodeStep = useBarcodeStep((scan) => {
    if (useScannerStore.getState().isDateStepEnabled && scan.expiryDate === null) {
      setUndatedScan(scan);
    } else {
      onComplete(scan);
    }
  });

  function completeDateStep(expiryDate: IsoDate | null): void {
    if (undatedScan) onComplete({ ...undatedScan, expiryDate });
  }

  const dateStep = useDateStep({
    introduction: undatedScan && <ProductCard scan={undatedScan} />,
    onConfirmDate: completeDateStep,
    onSkip: () => completeDateStep(null),
  });

  return (
    <CameraScreen
      header={<StackHeader title="Add item" exit="close" />}
      step={undatedScan ? dateStep : barcodeStep}
      fallbackAction={
        <Button
          label="Add manually"
          variant="tonal"
          onPress={() => router.replace('/add/manual')}
        />
      }
    >
      {!undatedScan && <AddModeSwitch mode="scan" />}
    </CameraScreen>
  );
}

export function ScanScreen(): ReactNode {
  const [scan, setScan] = useState<ScanResult | null>(null);
  if (!scan) return <ProductScanner onComplete={setScan} />;
  return <ScannedItemForm scan={scan} onAddMore={() => setScan(null)} />;
}
