import { router } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/icon-button';
import { navigateBack } from '../../components/navigate-back';
import { useMembership } from '../household/membership-context';
import { ItemFormScreen } from '../inventory/form/item-form-screen';
import type { ItemDraft } from '../inventory/item-writes';
import { saveNewItem } from '../inventory/save-new-item';
import type { ScanResult } from './barcode-queries';
import { ProductCard } from './product-card';

/** Leaves unknown details undefined, so that the form suggests them from the name. */
function toItemPrefill({ gtin, expiryDate, lookup }: ScanResult): Partial<ItemDraft> {
  const prefill = {
    barcode: gtin,
    expiry_date: expiryDate ?? undefined,
    added_via: 'barcode',
  } as const;
  if (lookup.status !== 'found') return prefill;
  const { name, brand, image_url, category_id } = lookup.product;
  return { ...prefill, name, brand, image_url, category_id: category_id ?? undefined };
}

interface ScannedItemFormProps {
  scan: ScanResult;
  onAddMore: () => void;
}

export function ScannedItemForm({ scan, onAddMore }: ScannedItemFormProps): ReactNode {
  const membership = useMembership();

  function saveItem(draft: ItemDraft, onSaved: () => void): void {
    saveNewItem(membership, draft);
    onSaved();
  }

  // Scanning again is a navigation, so that the form asks before it discards any input.
  const scanAgainButton = (
    <IconButton icon={ScanBarcode} label="Scan again" onPress={() => router.replace('/add/scan')} />
  );

  return (
    <ItemFormScreen
      title="Add item"
      headerAction={scanAgainButton}
      prefill={toItemPrefill(scan)}
      onSave={(draft) => saveItem(draft, navigateBack)}
      secondaryAction={{ label: 'Save, add more', onSave: (draft) => saveItem(draft, onAddMore) }}
    >
      <ProductCard scan={scan} />
    </ItemFormScreen>
  );
}
