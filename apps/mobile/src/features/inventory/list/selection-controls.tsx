import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/button';
import { StackHeader } from '../../../components/headers';
import { IconCircle } from '../../../components/icon-circle';
import { OptionSheet } from '../../../components/option-sheet';
import { TextButton } from '../../../components/text-button';
import { useAndroidBackButton } from '../../../components/use-android-back-button';
import type { Item, StorageLocation } from '../../../services/api/types';
import { useToday } from '../../../shared/use-today';
import { useMembership } from '../../household/membership-context';
import { CloseButtons } from '../close-buttons';
import { closeItems } from '../close-items';
import { describeItems } from '../item-writes';
import { LOCATION_OPTIONS } from '../locations';
import { moveItems } from '../move-items';

interface SelectionHeaderProps {
  selectedCount: number;
  onSelectAll: () => void;
  onExit: () => void;
}

export function SelectionHeader({
  selectedCount,
  onSelectAll,
  onExit,
}: SelectionHeaderProps): ReactNode {
  useAndroidBackButton(onExit);
  return (
    <StackHeader
      title={`${selectedCount} selected`}
      exit="close"
      onExit={onExit}
      action={<TextButton label="All" accessibilityLabel="Select all" onPress={onSelectAll} />}
    />
  );
}

interface SelectionFooterProps {
  items: Item[];
  onDone: () => void;
}

export function SelectionFooter({ items, onDone }: SelectionFooterProps): ReactNode {
  const membership = useMembership();
  const today = useToday();
  const [isLocationSheetOpen, setIsLocationSheetOpen] = useState(false);

  function moveSelectedItems(location: StorageLocation): void {
    moveItems(membership, items, location, today);
    onDone();
  }

  return (
    <>
      <Button
        label="Move"
        icon={ArrowRightLeft}
        variant="neutral"
        onPress={() => setIsLocationSheetOpen(true)}
      />
      <CloseButtons
        onPress={(status) => {
          closeItems(membership, items, status);
          onDone();
        }}
      />
      {isLocationSheetOpen && (
        <OptionSheet
          title={`Move ${describeItems(items)} to`}
          options={LOCATION_OPTIONS.map((option) => ({
            ...option,
            leading: <IconCircle icon={option.icon} />,
          }))}
          onSelect={moveSelectedItems}
          onClose={() => setIsLocationSheetOpen(false)}
        />
      )}
    </>
  );
}
