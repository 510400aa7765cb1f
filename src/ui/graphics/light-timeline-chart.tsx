import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native';
import { LIGHT_PERIODS, type LightPeriod, type LightTimeline } from '../../domain/sun/light-timeline.ts';
import type { Instant, TimeRange } from '../../domain/time/instant.ts';
import { Text } from '../text.tsx';
import { colors, radius, spacing } from '../tokens.ts';

/** The share of the track that stays empty at each end. */
const MARGIN_FRACTION = 0.07;
const TRACK_HEIGHT = 12;
const SUN_SIZE = 20;

interface TimelineMarker {
  time: Instant;
  label: string;
}

interface LightTimelineChartProps {
  timeline: LightTimeline;
  description: string;
  event: TimelineMarker | null;
  now: TimelineMarker;
}

export function LightTimelineChart({
  timeline,
  description,
  event,
  now,
}: LightTimelineChartProps): ReactNode {
  const { span } = timeline;
  const getFraction = (time: Instant): number =>
    MARGIN_FRACTION + ((1 - 2 * MARGIN_FRACTION) * (time - span.start)) / (span.end - span.start);
  const getExtent = ({ start, end }: TimeRange): ViewStyle => ({
    left: toPercent(getFraction(start)),
    right: toPercent(1 - getFraction(end)),
  });
  const nowFraction = getFraction(now.time);
  const isNowVisible = nowFraction >= 0 && nowFraction <= 1;

  return (
    <View accessible role="img" aria-label={description}>
      {event && <MarkerLabel fraction={getFraction(event.time)} label={event.label} />}
      <View style={styles.track}>
        {LIGHT_PERIODS.map((period) => {
          const range = timeline[period];
          const placement = period === 'window' ? styles.belowTrack : styles.onTrack;
          return (
            range && (
              <View
                key={period}
                testID={`timeline-${period}`}
                style={[placement, periodStyles[period], getExtent(range)]}
              />
            )
          );
        })}
        {event && <View style={[styles.sun, { left: toPercent(getFraction(event.time)) }]} />}
        {isNowVisible && (
          <View testID="timeline-now" style={[styles.now, { left: toPercent(nowFraction) }]} />
        )}
      </View>
      {isNowVisible && <MarkerLabel fraction={nowFraction} label={now.label} />}
    </View>
  );
}

export function LightPeriodSwatch({ period }: { period: LightPeriod }): ReactNode {
  return <View style={[styles.swatch, periodStyles[period]]} />;
}

/** The spacers keep the label over its marker without letting it leave the chart. */
function MarkerLabel({ fraction, label }: { fraction: number; label: string }): ReactNode {
  return (
    <View style={styles.labelRow}>
      <View style={{ flexGrow: fraction }} />
      <Text variant="caption" weight="medium">
        {label}
      </Text>
      <View style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}

function toPercent(fraction: number): DimensionValue {
  return `${100 * fraction}%`;
}

const periodStyles = StyleSheet.create({
  window: { borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
  golden: { borderRadius: 3, backgroundColor: colors.golden },
  blue: { borderRadius: 3, backgroundColor: colors.blue },
});

const styles = StyleSheet.create({
  track: {
    height: TRACK_HEIGHT,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  onTrack: { position: 'absolute', height: TRACK_HEIGHT, marginHorizontal: 1 },
  belowTrack: { position: 'absolute', top: TRACK_HEIGHT + 5, height: 7 },
  sun: {
    position: 'absolute',
    top: (TRACK_HEIGHT - SUN_SIZE) / 2,
    width: SUN_SIZE,
    height: SUN_SIZE,
    marginLeft: -SUN_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.great,
  },
  now: { position: 'absolute', top: -5, width: 2, height: 32, marginLeft: -1, backgroundColor: colors.text },
  swatch: { width: 9, height: 9 },
  labelRow: { flexDirection: 'row' },
});
