import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/button';
import { FormTextField } from '../../components/form-text-field';
import { Sheet } from '../../components/sheet';
import { parseTypedBarcode, type ParsedBarcode } from './parse-barcode';

const barcodeFormSchema = z.object({
  barcode: z
    .string()
    .trim()
    .min(1, 'Enter the number under the barcode')
    .transform(parseTypedBarcode)
    .pipe(
      z.custom<ParsedBarcode>(
        (barcode) => barcode !== null,
        "That number doesn't look right. Check every digit, including the small ones at each end.",
      ),
    ),
});

interface BarcodeEntrySheetProps {
  onSubmit: (barcode: ParsedBarcode) => void;
  onClose: () => void;
}

export function BarcodeEntrySheet({ onSubmit, onClose }: BarcodeEntrySheetProps): ReactNode {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(barcodeFormSchema),
    defaultValues: { barcode: '' },
  });

  function submitForm(): void {
    void handleSubmit(({ barcode }) => onSubmit(barcode))();
  }

  return (
    <Sheet title="Type the number" onOpen={() => setFocus('barcode')} onClose={onClose}>
      <FormTextField
        control={control}
        name="barcode"
        label="Number under the barcode"
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="search"
        onSubmitEditing={submitForm}
      />
      <Button label="Look it up" onPress={submitForm} />
    </Sheet>
  );
}
