import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';
import type { HistoryRow } from '../../domain/forecast/history-rows.ts';
import { BAND_MIN_SCORE, BANDS, getBand } from '../../domain/scores/band.ts';
import { EVENT_KINDS, type EventKind } from '../../domain/sun/sun-event.ts';
import { formatShortWeekday } from '../../text/date.ts';
import { BAND_LABELS } from '../../text/labels.ts';
import { Deferred } from '../layout/deferred.tsx';
import { useLayout } from '../layout/use-layout.ts';
import { Text } from '../text.tsx';
import { colors, spacing, type ColorName } from '../tokens.ts';

const AXIS_WIDTH = 40;
const PAIR_GAP = 3;
const STUB_HEIGHT = 4;
// BarChart contains an unnamed Pressable, which would be a tab stop on the web.
const INERT_PROPS = Platform.select({ web: { inert: true } });

interface HistoryChartProps {
  rows: readonly HistoryRow[];
  description: string;
}

/** Its labels do not follow the system text size: the list below it repeats every value. */
export function HistoryChart({ rows, description }: HistoryChartProps): ReactNode {
  const height = useLayout().isWide ? 320 : 108;
  const [plotWidth, setPlotWidth] = useState(0);
  const dayWidth = plotWidth / rows.length;
  const barWidth = dayWidth * 0.32;
  const dayGap = Math.max(dayWidth - 2 * barWidth - PAIR_GAP, 0);

  const bars = rows.flatMap((row) =>
    EVENT_KINDS.map((kind): barDataItem => {
      const score = row[kind]?.predictionScore ?? null;
      return {
        value: score ?? 0,
        spacing: kind === 'sunrise' ? PAIR_GAP : dayGap,
        barStyle: { ...styles.bar, ...(score === null ? styles.stub : getBarColors(kind, getBand(score))) },
      };
    }),
  );

  return (
    <View testID="history-chart" accessible role="img" aria-label={description}>
      <View style={{ height }}>
        {BANDS.map((band) => (
          <View key={band} style={[styles.gridLine, { bottom: `${BAND_MIN_SCORE[band]}%` }]}>
            <Text variant="caption" color={band} maxFontSizeMultiplier={1}>
              {BAND_LABELS[band]}
            </Text>
          </View>
        ))}
        <View
          testID="history-plot"
          {...INERT_PROPS}
          style={styles.plot}
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        >
          <Deferred>
            {plotWidth > 0 && (
              <BarChart
                data={bars}
                width={plotWidth}
                height={height}
                maxValue={100}
                barWidth={barWidth}
                minHeight={STUB_HEIGHT}
                // BarChart applies this spacing twice.
                initialSpacing={dayGap / 4}
                endSpacing={0}
                barInnerComponent={() => <View testID="history-bar" />}
                frontColor="transparent"
                yAxisLabelWidth={0}
                yAxisExtraHeight={0}
                yAxisThickness={0}
                xAxisThickness={0}
                hideAxesAndRules
                disablePress
                disableScroll
              />
            )}
          </Deferred>
        </View>
      </View>
      <View style={styles.dayLabels}>
        {rows.map(({ date }) => (
          <Text
            key={date}
            variant="caption"
            color="soft"
            isCentered
            maxFontSizeMultiplier={1}
            style={styles.dayLabel}
          >
            {formatShortWeekday(date)}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function BarSwatch({ kind }: { kind: EventKind }): ReactNode {
  return <View style={[styles.swatch, getBarColors(kind, 'soft')]} />;
}

/** Sunrise bars are outlined and sunset bars solid, which leaves colour to the score. */
function getBarColors(kind: EventKind, color: ColorName): { borderColor: string; backgroundColor: string } {
  return { borderColor: colors[color], backgroundColor: kind === 'sunset' ? colors[color] : colors.card };
}

const styles = StyleSheet.create({
  gridLine: { position: 'absolute', left: 0, right: 0, borderBottomWidth: 1, borderColor: colors.line },
  plot: { flex: 1, marginLeft: AXIS_WIDTH, overflow: 'hidden' },
  bar: { borderRadius: 4, borderWidth: 1.5 },
  stub: { borderColor: colors.edge, backgroundColor: colors.edge },
  swatch: { width: 10, height: 12, borderRadius: 3, borderWidth: 1.5 },
  dayLabels: { flexDirection: 'row', marginLeft: AXIS_WIDTH, marginTop: spacing.xs },
  dayLabel: { flex: 1 },
});
