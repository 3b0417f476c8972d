import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import type { InsightsInterval, InsightsResponse } from '../../services/api/types';
import { formatMonth, formatShortDate } from '../../shared/date-format';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  radius,
  sizes,
  spacing,
} from '../../shared/theme';
import { useToday } from '../../shared/use-today';
import { CLOSED_STATUS_LABELS, type ClosedStatus } from '../inventory/close-items';
import { describeChart, formatFractionalCount, formatItemCount } from './insights-text';

const PLOT_HEIGHT = 116;
const MAX_BAR_WIDTH = 44;
const BAR_RADIUS = 6;
const MIN_SEGMENT_HEIGHT = 4;
const MIN_LABELLED_SEGMENT_HEIGHT = 28;
const LEGEND_MARKER_SIZE = 10;
const AXIS_LABEL_COUNT = 4;

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="muted" isCentered maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
      {text}
    </Text>
  );
}

function LegendEntry({ status }: { status: ClosedStatus }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.legendEntry}>
      <View style={[styles.legendMarker, styles[status]]} />
      <Text variant="caption" color="muted">
        {CLOSED_STATUS_LABELS[status]}
      </Text>
    </View>
  );
}

interface BarProps {
  interval: InsightsInterval;
  /** The count of a bar as high as the plot. */
  maxCount: number;
  hasLabel: boolean;
}

function Bar({ interval, maxCount, hasLabel }: BarProps): ReactNode {
  const styles = useStyles();
  const { used_count, discarded_count } = interval;
  const getHeight = (count: number): number =>
    Math.max((PLOT_HEIGHT * count) / maxCount, MIN_SEGMENT_HEIGHT);

  return (
    <View style={styles.bar}>
      {discarded_count > 0 && (
        <View style={[styles.segment, styles.discarded, { height: getHeight(discarded_count) }]} />
      )}
      {used_count > 0 && (
        <View style={[styles.segment, styles.used, { height: getHeight(used_count) }]}>
          {hasLabel && getHeight(used_count) >= MIN_LABELLED_SEGMENT_HEIGHT && (
            <Text
              variant="badge"
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.barLabel}
            >
              {formatFractionalCount(used_count)}
            </Text>
          )}
        </View>
      )}
      {used_count + discarded_count === 0 && <View style={[styles.segment, styles.empty]} />}
    </View>
  );
}

export function TrendChart({ insights }: { insights: InsightsResponse }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { intervals } = insights;
  const weeksPerBar = insights.interval_days / daysInWeek;
  const maxCount = Math.max(...intervals.map((bar) => bar.used_count + bar.discarded_count));
  // The bars of a dense chart are too thin for a figure or a date each, so it has a scale instead.
  const isDense = intervals.length > AXIS_LABEL_COUNT;
  const axisDates = intervals
    .map((interval) => interval.start_date)
    .filter((_date, index) => index % Math.ceil(intervals.length / AXIS_LABEL_COUNT) === 0);
  const axisLabels = axisDates.map((date) =>
    weeksPerBar === 1 ? formatShortDate(date, today) : formatMonth(date),
  );

  return (
    <Card>
      <View style={styles.wrappingRow}>
        <Text role="heading" variant="name">
          {weeksPerBar === 1 ? 'Week by week' : `Every ${weeksPerBar} weeks`}
        </Text>
        <View aria-hidden style={styles.wrappingRow}>
          <LegendEntry status="used" />
          <LegendEntry status="discarded" />
        </View>
      </View>
      <View accessible role="img" aria-label={describeChart(insights, today)}>
        {isDense && (
          <View style={styles.scale}>
            <AxisLabel text={formatItemCount(maxCount)} />
          </View>
        )}
        <View style={styles.plot}>
          {intervals.map((interval) => (
            <Bar
              key={interval.start_date}
              interval={interval}
              maxCount={maxCount}
              hasLabel={!isDense}
            />
          ))}
        </View>
        <View style={styles.axis}>
          {axisLabels.map((text) => (
            <View key={text} style={!isDense && styles.axisColumn}>
              <AxisLabel text={text} />
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wrappingRow: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendMarker: {
    width: LEGEND_MARKER_SIZE,
    height: LEGEND_MARKER_SIZE,
    borderRadius: radius.round,
  },
  scale: {
    alignItems: 'flex-start',
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.outlineVariant,
  },
  plot: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  bar: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  segment: { width: '100%', maxWidth: MAX_BAR_WIDTH, borderRadius: BAR_RADIUS },
  used: { backgroundColor: colors.primary },
  discarded: { backgroundColor: colors.red.accent },
  empty: { height: MIN_SEGMENT_HEIGHT, backgroundColor: colors.surfaceVariant },
  barLabel: { marginTop: spacing.xs, color: colors.onPrimary },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  axisColumn: { flex: 1 },
}));
