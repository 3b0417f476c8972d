import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/button';
import { StackHeader } from '../../../components/headers';
import { IconCircle } from '../../../components/icon-circle';
import { OptionSheet } from '../../../components/option-sheet';
import { TextButton } from '../../../components/text-button';
import { useAndroidBackButton } from '../../../components/use-android-back-button';
import type { Item, StorageLocation } from '../../../services/api/types';
import { showToast } from '../../../services/toast-store';
import { useMembership } from '../../household/membership-context';
import { CloseButtons } from '../close-buttons';
import { closeItems } from '../close-items';
import { describeItems, updateItems } from '../item-writes';
import { LOCATION_OPTIONS } from '../locations';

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
  const [isLocationSheetOpen, setIsChoosingLocation] = useState(false);

  function moveItems(location: StorageLocation): void {
    const undo = updateItems(membership, items, { location });
    showToast(`${describeItems(items)} moved to the ${location}`, undo);
    onDone();
  }

  return (
    <>
      <Button
        label="Move"
        icon={ArrowRightLeft}
        variant="neutral"
        onPress={() => setIsChoosingLocation(true)}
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
          onSelect={moveItems}
          onClose={() => setIsChoosingLocation(false)}
        />
      )}
    </>
  );
}
