import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { City } from '../../domain/cities/city.ts';
import type { ComparisonRow } from '../../domain/forecast/comparison.ts';
import { getDisplayedMetric } from '../../domain/forecast/metric.ts';
import type { EventKind } from '../../domain/sun/sun-event.ts';
import { refreshStatusByCityAtom } from '../../state/atoms/forecast.ts';
import { nowAtom } from '../../state/atoms/now.ts';
import { alertMetricAtom, selectedCityAtom } from '../../state/atoms/settings.ts';
import {
  CITIES_TEXT,
  describeCityMatch,
  describeComparedEvent,
  formatComparedDay,
} from '../../text/cities.ts';
import { formatAbsentEvent, formatSlotName } from '../../text/event-name.ts';
import { formatRefreshFailure } from '../../text/freshness.ts';
import { formatTime } from '../../text/time.ts';
import { DescribedTouchable } from '../../ui/controls/described-touchable.tsx';
import { TableRow } from '../../ui/layout/table-row.tsx';
import { useLayout } from '../../ui/layout/use-layout.ts';
import { Score } from '../../ui/score/score.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useTimeFormat } from '../shell/use-time-format.ts';
import { CityLabel } from './city-label.tsx';
import { StarButton } from './star-button.tsx';

interface SavedCityRowProps {
  row: ComparisonRow;
  kinds: readonly EventKind[];
  sharedDays: Record<EventKind, string | null>;
  onSelect: (city: City) => void;
}

export function SavedCityRow({ row, kinds, sharedDays, onSelect }: SavedCityRowProps): ReactNode {
  const { city, snapshot } = row.forecast;
  const now = useAtomValue(nowAtom);
  const metric = useAtomValue(alertMetricAtom);
  const isSelected = useAtomValue(selectedCityAtom)?.id === city.id;
  const failure = useAtomValue(refreshStatusByCityAtom)[city.id]?.failure;
  const format = useTimeFormat(row.forecast);

  const description = [
    describeCityMatch({ city, destination: null }, isSelected),
    ...kinds.map((kind) => describeComparedEvent(row, kind, metric, format.clockFormat)),
  ].join('. ');

  return (
    <View testID="saved-city">
      <View style={styles.row}>
        <DescribedTouchable
          description={description}
          pressedColor="raised"
          onPress={() => onSelect(city)}
          style={styles.city}
        >
          <TableRow hasLongLabel label={<CityLabel city={city} isSelected={isSelected} />} columns={kinds}>
            {(kind) => <ComparedEvent row={row} kind={kind} hasSharedDay={sharedDays[kind] !== null} />}
          </TableRow>
        </DescribedTouchable>
        <StarButton city={city} />
      </View>
      {failure && (
        <Text variant="caption" color="soft" style={styles.failure}>
          {formatRefreshFailure(failure.reason, snapshot?.fetchedAt, now, format)}
        </Text>
      )}
    </View>
  );
}

interface ComparedEventProps {
  row: ComparisonRow;
  kind: EventKind;
  /** Whether the column heading names the event's day. */
  hasSharedDay: boolean;
}

function ComparedEvent({ row, kind, hasSharedDay }: ComparedEventProps): ReactNode {
  const metric = useAtomValue(alertMetricAtom);
  const format = useTimeFormat(row.forecast);
  const { isNarrow } = useLayout();
  const { event, isBest } = row.cells[kind];
  if (!event)
    return (
      <Text variant="small" color="soft">
        {formatAbsentEvent(kind)}
      </Text>
    );

  const name = formatSlotName(row.cells[kind], row.forecast);
  return (
    <>
      {isNarrow && (
        <Text variant="small" color="soft">
          {name}
        </Text>
      )}
      <Score name={name} score={event[getDisplayedMetric(metric)]} />
      <Text variant="small" color="soft" isNumeric>
        {formatTime(event.time, format)}
        {isBest && (
          <Text variant="small" weight="medium">
            {' '}
            · {CITIES_TEXT.best}
          </Text>
        )}
      </Text>
      {!isNarrow && !hasSharedDay && (
        <Text variant="caption" color="soft">
          {formatComparedDay(row, kind)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  city: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.md },
  failure: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
