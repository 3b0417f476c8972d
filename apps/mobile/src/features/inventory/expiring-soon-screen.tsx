import { router } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { TabHeader } from '../../components/headers';
import { Text } from '../../components/text';
import { capitalizeText, formatCount, formatList } from '../../shared/text';
import { spacing } from '../../shared/theme';
import { useIsNarrowLayout } from '../../shared/use-is-narrow-layout';
import { useToday } from '../../shared/use-today';
import { listStockedFoods, type StockedFood } from '../recipes/stocked-foods';
import { ItemIllustration } from './item-illustration';
import { groupByExpiry } from './item-order';
import { useExpiringItems } from './item-queries';
import { ItemListScreen } from './list/item-list-screen';

const MAX_NAMED_FOODS = 3;

function FindRecipesButton(): ReactNode {
  return <Button label="Find recipes" icon={ChefHat} onPress={() => router.navigate('/recipes')} />;
}

function CookTonightCard({ foods }: { foods: StockedFood[] }): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const names = formatList(foods.map(({ name }) => name.toLowerCase()));
  return (
    <Card tone="brand">
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Text variant="heading">Cook tonight</Text>
          <Text variant="caption" color="muted">
            {capitalizeText(names) || 'With what is still in date'}
          </Text>
        </View>
        {!isNarrow && foods.map(({ item }) => <ItemIllustration key={item.id} item={item} />)}
      </View>
      <FindRecipesButton />
    </Card>
  );
}

export function ExpiringSoonScreen(): ReactNode {
  const list = useExpiringItems();
  const today = useToday();
  const sections = useMemo(() => groupByExpiry(list.rows, today), [list.rows, today]);
  const foodsToCook = listStockedFoods(list.rows, today).slice(0, MAX_NAMED_FOODS);
  const subtitle = `${formatCount(list.rows.length, 'item')} to use first`;

  return (
    <ItemListScreen
      list={list}
      sections={sections}
      header={
        <TabHeader title="Expiring Soon" subtitle={list.rows.length > 0 ? subtitle : undefined} />
      }
      listHeader={list.rows.length > 0 && <CookTonightCard foods={foodsToCook} />}
      emptyState={
        <EmptyState
          mood="sleeping"
          title="Nothing to rush"
          message="Food shows up here when its date is getting close."
        >
          <FindRecipesButton />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
