import { useMemo, type ReactNode } from 'react';
import { Button } from '../../../components/button';
import { GroupedList } from '../../../components/grouped-list';
import { LoadingState } from '../../../components/loading-state';
import { Notice } from '../../../components/notice';
import { Screen } from '../../../components/screen';
import { getErrorMessage } from '../../../services/api/error-messages';
import { useToday } from '../../../shared/use-today';
import { NoClosedItems } from '../no-closed-items';
import { ReportHeader } from '../report-header';
import { groupByClosingDay } from './history-days';
import { useHistory, type History } from './history-queries';
import { HistoryRow } from './history-row';

function HistoryPlaceholder({ history }: { history: History }): ReactNode {
  if (history.isLoaded) {
    return (
      <NoClosedItems
        title="No history yet"
        message="Food that you use or throw away shows up here, and you can always put it back."
      />
    );
  }
  return (
    <LoadingState
      error={history.error}
      errorTitle="We couldn't load your history"
      onRetry={history.loadMore}
    />
  );
}

function NextPageControls({ history }: { history: History }): ReactNode {
  if (!history.hasMore) return null;
  return (
    <>
      {history.error && <Notice tone="grey" message={getErrorMessage(history.error)} />}
      <Button
        label="Show older"
        variant="tonal"
        isLoading={history.isFetching}
        onPress={history.loadMore}
      />
    </>
  );
}

export function HistoryScreen(): ReactNode {
  const history = useHistory();
  const today = useToday();
  const groups = useMemo(() => groupByClosingDay(history.items, today), [history.items, today]);

  return (
    <Screen layout="fill" header={<ReportHeader title="History" />}>
      <GroupedList
        groups={groups}
        renderRow={(item) => <HistoryRow item={item} />}
        footer={
          groups.length > 0 ? (
            <NextPageControls history={history} />
          ) : (
            <HistoryPlaceholder history={history} />
          )
        }
        onEndReached={history.error ? undefined : history.loadMore}
      />
    </Screen>
  );
}
