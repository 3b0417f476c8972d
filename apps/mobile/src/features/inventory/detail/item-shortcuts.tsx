import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconCircle } from '../../../components/icon-circle';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import type { Item } from '../../../services/api/types';
import type { IsoDate } from '../../../shared/dates';
import { createThemedStyles, radius, sizes, spacing } from '../../../shared/theme';
import { useIsNarrowLayout } from '../../../shared/use-is-narrow-layout';
import { useMembership } from '../../household/membership-context';
import { addToShoppingList } from '../../shopping/add-to-shopping-list';
import { listStorageActions, type StorageAction } from '../storage-actions';
import { isExpired } from '../urgency';
import { STORAGE_ACTION_TEXTS } from './storage-action-texts';

interface ShortcutProps {
  title: string;
  icon: LucideIcon;
  onPress: () => void;
}

function Shortcut({ title, icon, onPress }: ShortcutProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable onPress={onPress} style={[styles.shortcut, isNarrow && styles.halfWidth]}>
      <IconCircle icon={icon} />
      <Text variant="label" isCentered>
        {title}
      </Text>
    </Touchable>
  );
}

interface ItemShortcutsProps {
  item: Item;
  today: IsoDate;
  onStorageAction: (action: StorageAction) => void;
}

export function ItemShortcuts({ item, today, onStorageAction }: ItemShortcutsProps): ReactNode {
  const styles = useStyles();
  const membership = useMembership();
  return (
    <View style={styles.row}>
      {listStorageActions(item, today).map((action) => (
        <Shortcut
          key={action}
          {...STORAGE_ACTION_TEXTS[action]}
          onPress={() => onStorageAction(action)}
        />
      ))}
      {!isExpired(item, today) && (
        <Shortcut
          title="Recipes"
          icon={ChefHat}
          onPress={() => router.dismissTo({ pathname: '/recipes', params: { itemId: item.id } })}
        />
      )}
      <Shortcut
        title="Add to list"
        icon={ShoppingBasket}
        onPress={() => addToShoppingList(membership, [item.name])}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.itemCard,
    borderWidth: sizes.border,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  halfWidth: { minWidth: '40%' },
}));
