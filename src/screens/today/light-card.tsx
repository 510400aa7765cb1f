import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CityForecast } from '../../domain/forecast/city-forecast.ts';
import type { EventSlot } from '../../domain/forecast/focus.ts';
import {
  computeLightTimeline,
  type LightPeriod,
  type LightTimeline,
} from '../../domain/sun/light-timeline.ts';
import type { EventKind } from '../../domain/sun/sun-event.ts';
import { computeSunAzimuth } from '../../domain/sun/sun-times.ts';
import { nowAtom } from '../../state/atoms/now.ts';
import { distUnitAtom, tempUnitAtom } from '../../state/atoms/settings.ts';
import { EVENT_LABELS } from '../../text/labels.ts';
import {
  describeLightTimeline,
  formatEventBearing,
  formatEventWeather,
  formatLightPeriod,
  formatLightTitle,
  LIGHT_PERIOD_LABELS,
  NO_LIGHT_PERIODS,
} from '../../text/light.ts';
import { formatTime, type TimeFormat } from '../../text/time.ts';
import { TODAY_TEXT } from '../../text/today.ts';
import { LightPeriodSwatch, LightTimelineChart } from '../../ui/graphics/light-timeline-chart.tsx';
import { Heading } from '../../ui/heading.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { Row, SplitRow } from '../../ui/layout/row.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useTimeFormat } from '../shell/use-time-format.ts';

const LEGEND_ORDER: Record<EventKind, readonly LightPeriod[]> = {
  sunrise: ['window', 'blue', 'golden'],
  sunset: ['window', 'golden', 'blue'],
};

export function LightCard({
  date,
  kind,
  event,
  forecast,
}: EventSlot & { forecast: CityForecast }): ReactNode {
  const now = useAtomValue(nowAtom);
  const tempUnit = useAtomValue(tempUnitAtom);
  const distUnit = useAtomValue(distUnitAtom);
  const format = useTimeFormat(forecast);
  const timeline = computeLightTimeline(
    forecast.city,
    { date, kind, time: event?.time ?? null },
    forecast.utcOffsets,
  );
  const weather = event?.details ? formatEventWeather(kind, event.details, tempUnit, distUnit) : null;

  return (
    <Card testID="light-card">
      <SplitRow>
        <Heading>{formatLightTitle({ date, kind }, forecast.days[0].date)}</Heading>
        {event && <Bearing kind={kind} azimuthDeg={computeSunAzimuth(forecast.city, event.time)} />}
      </SplitRow>
      {timeline ? (
        <>
          <LightTimelineChart
            timeline={timeline}
            description={describeLightTimeline(timeline, format)}
            event={
              event && { time: event.time, label: `${EVENT_LABELS[kind]} ${formatTime(event.time, format)}` }
            }
            now={{ time: now, label: TODAY_TEXT.now }}
          />
          <Legend kind={kind} timeline={timeline} format={format} />
        </>
      ) : (
        <Text color="soft">{NO_LIGHT_PERIODS}</Text>
      )}
      {weather !== null && (
        <Text variant="small" color="soft">
          {weather}
        </Text>
      )}
    </Card>
  );
}

function Bearing({ kind, azimuthDeg }: { kind: EventKind; azimuthDeg: number }): ReactNode {
  return (
    <Row>
      <View style={{ transform: [{ rotate: `${azimuthDeg}deg` }] }}>
        <Icon name="bearing" size={14} isFilled />
      </View>
      <Text weight="medium">{formatEventBearing(kind, azimuthDeg)}</Text>
    </Row>
  );
}

function Legend({
  kind,
  timeline,
  format,
}: {
  kind: EventKind;
  timeline: LightTimeline;
  format: TimeFormat;
}): ReactNode {
  return (
    <SplitRow style={styles.legend}>
      {LEGEND_ORDER[kind].map((period) => (
        <View key={period} accessible>
          <Row gap="xs">
            <LightPeriodSwatch period={period} />
            <Text variant="small" color="soft">
              {LIGHT_PERIOD_LABELS[period]}
            </Text>
          </Row>
          <Text isNumeric>{formatLightPeriod(timeline[period], format)}</Text>
        </View>
      ))}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: spacing.sm },
});
