import { useState, type ReactNode } from 'react';
import { RowGroup } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { LoadingState } from '../../components/loading-state';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { SegmentedControl } from '../../components/segmented-control';
import { Skeleton } from '../../components/skeleton';
import type { DiscardedFood } from '../../services/api/types';
import { formatCount } from '../../shared/text';
import { sizes } from '../../shared/theme';
import { FoodIllustration } from '../foods/food-illustration';
import { EatenShareCard } from './eaten-share-card';
import { useInsightsQuery } from './insights-queries';
import { NoClosedItems } from './no-closed-items';
import { DEFAULT_PERIOD, PERIODS, type Period } from './periods';
import { ReportHeader } from './report-header';
import { TotalCards } from './total-cards';
import { TrendChart } from './trend-chart';

const PERIOD_SEGMENTS = PERIODS.map((period) => ({ value: period, label: period.label }));
const SKELETON_CARD_HEIGHT = 128;

function MostDiscardedFoods({ foods }: { foods: DiscardedFood[] }): ReactNode {
  if (foods.length === 0) return null;
  return (
    <Section title="Thrown away most">
      <RowGroup>
        {foods.map(({ name, discard_count }) => (
          <ListRow
            key={name}
            leading={<FoodIllustration name={name} size={sizes.illustration} />}
            title={name}
            value={discard_count === 1 ? 'Once' : formatCount(discard_count, 'time')}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function PeriodInsights({ period }: { period: Period }): ReactNode {
  const { data: insights, error, refetch } = useInsightsQuery(period);

  if (!insights) {
    return (
      <LoadingState
        error={error}
        errorTitle="We couldn't load your insights"
        onRetry={() => void refetch()}
        skeleton={<Skeleton rowCount={4} rowHeight={SKELETON_CARD_HEIGHT} />}
      />
    );
  }
  if (insights.eaten_share === null) {
    return (
      <NoClosedItems
        title={`Nothing in the last ${period.name}`}
        message="Mark food as used or thrown away, and you'll see how much of it gets eaten."
      />
    );
  }
  return (
    <>
      <EatenShareCard
        share={insights.eaten_share}
        previousShare={insights.previous_eaten_share}
        period={period}
      />
      <TotalCards insights={insights} />
      <TrendChart insights={insights} />
      <MostDiscardedFoods foods={insights.most_discarded} />
    </>
  );
}

export function InsightsScreen(): ReactNode {
  const [period, setPeriod] = useState(DEFAULT_PERIOD);
  return (
    <Screen header={<ReportHeader title="Insights" />}>
      <SegmentedControl
        label="Period"
        segments={PERIOD_SEGMENTS}
        value={period}
        onChange={setPeriod}
      />
      <PeriodInsights period={period} />
    </Screen>
  );
}
