import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasWeatherFor, type CityForecast } from '../../domain/forecast/city-forecast.ts';
import { isStale } from '../../domain/weather/freshness.ts';
import { nowAtom } from '../../state/atoms/now.ts';
import { distUnitAtom, tempUnitAtom } from '../../state/atoms/settings.ts';
import { formatObservedAt } from '../../text/freshness.ts';
import { MISSING_VALUE } from '../../text/score.ts';
import { TODAY_TEXT } from '../../text/today.ts';
import { formatDistance, formatPercent, formatTemperature } from '../../text/units.ts';
import { Card } from '../../ui/layout/card.tsx';
import { Row, SplitRow } from '../../ui/layout/row.tsx';
import { useLayout } from '../../ui/layout/use-layout.ts';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useTimeFormat } from '../shell/use-time-format.ts';

interface CurrentConditionsCardProps {
  forecast: CityForecast;
  isLoading: boolean;
}

export function CurrentConditionsCard({ forecast, isLoading }: CurrentConditionsCardProps): ReactNode {
  const now = useAtomValue(nowAtom);
  const tempUnit = useAtomValue(tempUnitAtom);
  const distUnit = useAtomValue(distUnitAtom);
  const format = useTimeFormat(forecast);
  const snapshot = hasWeatherFor(forecast, forecast.days[0].date) ? forecast.snapshot : null;
  if (!snapshot && !isLoading) return null;

  const label =
    snapshot && isStale(snapshot.fetchedAt, now)
      ? formatObservedAt(snapshot.fetchedAt, now, format)
      : TODAY_TEXT.now;
  return (
    <Card testID="current-conditions" style={styles.card}>
      <Row wraps gap="xl">
        <Text weight="medium">{label}</Text>
        <SplitRow style={styles.readings}>
          <Reading
            label={TODAY_TEXT.temperature}
            value={snapshot?.currentTempC}
            formatValue={(tempC) => formatTemperature(tempC, tempUnit)}
          />
          <Reading
            label={TODAY_TEXT.cloudCover}
            value={snapshot?.currentCloudPct}
            formatValue={formatPercent}
          />
          <Reading
            label={TODAY_TEXT.visibility}
            value={snapshot?.currentVisKm}
            formatValue={(visKm) => formatDistance(visKm, distUnit)}
          />
        </SplitRow>
      </Row>
    </Card>
  );
}

interface ReadingProps {
  label: string;
  value?: number | null;
  formatValue: (value: number) => string;
}

function Reading({ label, value = null, formatValue }: ReadingProps): ReactNode {
  const { isNarrow } = useLayout();
  return (
    <View accessible style={!isNarrow && styles.reading}>
      <Text variant="value" isNumeric>
        {value === null ? MISSING_VALUE : formatValue(value)}
      </Text>
      <Text variant="small" color="soft">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm + spacing.xxs },
  readings: { flexGrow: 1 },
  reading: { alignItems: 'center' },
});
