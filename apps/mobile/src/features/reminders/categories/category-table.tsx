import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/button';
import { RowGroup } from '../../../components/card';
import { ListRow } from '../../../components/list-row';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import type { Category } from '../../../services/api/types';
import { formatCount } from '../../../shared/text';
import { radius, sizes, spacing, useTheme } from '../../../shared/theme';
import { useIsNarrowLayout } from '../../../shared/use-is-narrow-layout';
import { getOwnerName } from '../../household/members';
import { useMembership } from '../../household/membership-context';
import { CategoryIllustration } from '../../inventory/category-illustration';
import { describeReminderDays } from './reminder-days';
import { ReminderDaysStepper } from './reminder-days-stepper';

function describeShelfLife(category: Category): string {
  return `Keeps ${formatCount(category.default_shelf_days, 'day')}`;
}

function ReadOnlyCategoryRow({ category }: { category: Category }): ReactNode {
  return (
    <ListRow
      title={category.name}
      description={describeShelfLife(category)}
      leading={<CategoryIllustration category={category} size={sizes.illustration} />}
      value={describeReminderDays(category.reminder_days)}
    />
  );
}

function EditableCategoryRow({ category }: { category: Category }): ReactNode {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const shelfLife = describeShelfLife(category);
  return (
    <View style={[styles.row, isNarrow ? styles.stackedRow : styles.sideBySideRow]}>
      <Touchable
        aria-label={`Edit ${category.name}. ${describeReminderDays(category.reminder_days)}. ${shelfLife}`}
        onPress={() => router.navigate(`/categories/${category.id}`)}
        style={styles.summary}
      >
        <CategoryIllustration category={category} size={sizes.illustration} />
        <View style={styles.texts}>
          <Text>{category.name}</Text>
          <View style={styles.shelfLife}>
            <Text variant="caption" color="muted">
              {shelfLife}
            </Text>
            <Pencil size={sizes.iconSmall} color={colors.primary} />
          </View>
        </View>
      </Touchable>
      <ReminderDaysStepper category={category} />
    </View>
  );
}

export function CategoryTable(): ReactNode {
  const { categories, household, isOwner } = useMembership();
  const CategoryRow = isOwner ? EditableCategoryRow : ReadOnlyCategoryRow;

  return (
    <>
      <Section title="Days of warning">
        <Text variant="caption" color="muted">
          {isOwner
            ? 'How early food turns orange, for everyone at home.'
            : `Only ${getOwnerName(household)} can change these.`}
        </Text>
        <RowGroup>
          {categories.map((category) => (
            <CategoryRow key={category.id} category={category} />
          ))}
        </RowGroup>
      </Section>
      {isOwner && (
        <Button
          label="Add a category"
          icon={Plus}
          variant="tonal"
          onPress={() => router.navigate('/categories/new')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  sideBySideRow: { flexDirection: 'row', alignItems: 'center' },
  stackedRow: { paddingBottom: spacing.md },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radius.chip,
  },
  texts: { flex: 1 },
  shelfLife: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
