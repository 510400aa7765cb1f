import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CityForecast } from '../../domain/forecast/city-forecast.ts';
import type { EventForecast } from '../../domain/forecast/event-forecast.ts';
import { buildCrossSection } from '../../domain/sky-color/cross-section.ts';
import { computeColorPeak } from '../../domain/sky-color/peak.ts';
import { computeSunAzimuth } from '../../domain/sun/sun-times.ts';
import { distUnitAtom } from '../../state/atoms/settings.ts';
import { METRIC_LABELS } from '../../text/labels.ts';
import { describeDiagram, formatColorPeak, listAxisLabels } from '../../text/sky-color-card.ts';
import { describeCrossSection, describeVerdictRate, VERDICT_LABELS } from '../../text/sky-color.ts';
import { CrossSectionDiagram } from '../../ui/graphics/cross-section-diagram.tsx';
import { Heading } from '../../ui/heading.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { SplitRow } from '../../ui/layout/row.tsx';
import { Text } from '../../ui/text.tsx';
import { useTimeFormat } from '../shell/use-time-format.ts';

export function SkyColorCard({
  event,
  forecast,
}: {
  event: EventForecast;
  forecast: CityForecast;
}): ReactNode {
  const distUnit = useAtomValue(distUnitAtom);
  const format = useTimeFormat(forecast);
  const { skyColor, details } = event;
  if (!skyColor || !details?.cloud) return null;

  const peak = computeColorPeak(skyColor, event, forecast.city);
  return (
    <Card testID="sky-colour-card">
      <SplitRow align="baseline">
        <Heading>{METRIC_LABELS.skyColor}</Heading>
        <Text weight="medium">{VERDICT_LABELS[skyColor.verdict]}</Text>
      </SplitRow>
      <CrossSectionDiagram
        crossSection={buildCrossSection({ ...details, cloud: details.cloud }, skyColor)}
        description={describeDiagram(details.cloud)}
        axisLabels={listAxisLabels(computeSunAzimuth(forecast.city, event.time), distUnit)}
      />
      <View>
        <Text color="soft">{describeCrossSection(skyColor)}</Text>
        {peak && <Text>{formatColorPeak(peak, format)}</Text>}
      </View>
      <Text variant="caption" color="soft">
        {describeVerdictRate(skyColor.verdict)}
      </Text>
    </Card>
  );
}
