import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TabHeader } from '../../components/headers';
import { IconButton } from '../../components/icon-button';
import { OfflineBanner } from '../../components/offline-banner';
import { TextField } from '../../components/text-field';
import { formatCount } from '../../shared/text';
import { sizes, useTheme } from '../../shared/theme';
import { useMembership } from '../household/membership-context';
import { setFilter, useFilterStore } from './filter-store';

function getSubtitle(itemCount: number, memberCount: number): string {
  if (itemCount > 0) return `${formatCount(itemCount, 'item')} at home`;
  return memberCount === 1 ? 'Just you so far' : formatCount(memberCount, 'member');
}

export function InventoryHeader({ itemCount }: { itemCount: number }): ReactNode {
  const { colors } = useTheme();
  const { household } = useMembership();
  const { isSearchOpen, searchText } = useFilterStore();

  if (!isSearchOpen) {
    return (
      <TabHeader
        title={household.name}
        subtitle={getSubtitle(itemCount, household.members.length)}
        action={
          itemCount > 0 && (
            <IconButton
              icon={Search}
              label="Search"
              onPress={() => setFilter({ isSearchOpen: true })}
            />
          )
        }
      />
    );
  }
  return (
    <>
      <TextField
        label="Search your food"
        isLabelHidden
        placeholder="Search your food"
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        value={searchText}
        onChangeText={(text) => setFilter({ searchText: text })}
        icon={<Search size={sizes.icon} color={colors.onSurfaceVariant} />}
        trailingButton={
          <IconButton
            icon={X}
            label="Close search"
            variant="plain"
            onPress={() => setFilter({ isSearchOpen: false, searchText: '' })}
          />
        }
      />
      <OfflineBanner />
    </>
  );
}
