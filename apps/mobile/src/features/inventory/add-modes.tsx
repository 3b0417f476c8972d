import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { SegmentedControl } from '../../components/segmented-control';
import { Tile } from '../../components/tile';
import { sizes, useTheme } from '../../shared/theme';

const ADD_MODES = [
  { value: 'manual', label: 'Manual', icon: Pencil, description: 'Type a few letters' },
  { value: 'scan', label: 'Scan', icon: ScanBarcode, description: 'Point at a barcode' },
  {
    value: 'receipt',
    label: 'Receipt',
    icon: ReceiptText,
    description: 'A whole shop from one photo',
  },
] as const;

type AddMode = (typeof ADD_MODES)[number]['value'];

export function AddModeSwitch({ mode }: { mode: AddMode }): ReactNode {
  return (
    <SegmentedControl
      label="How to add"
      segments={ADD_MODES}
      value={mode}
      onChange={(nextMode) => {
        if (nextMode !== mode) router.replace(`/add/${nextMode}`);
      }}
    />
  );
}

/** A button for each add mode, quickest first. */
export function AddModeButtons(): ReactNode {
  const { colors } = useTheme();
  return [...ADD_MODES].reverse().map(({ value, label, description, icon: Icon }) => (
    <RowGroup key={value}>
      <ListRow
        title={label}
        description={description}
        leading={
          <Tile tone="brand">
            <Icon size={sizes.icon} color={colors.primary} />
          </Tile>
        }
        onPress={() => router.navigate(`/add/${value}`)}
      />
    </RowGroup>
  ));
}
