import { useAtomValue } from 'jotai';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { City } from '../../domain/cities/city.ts';
import { comparisonAtom } from '../../state/atoms/cities.ts';
import { alertMetricAtom } from '../../state/atoms/settings.ts';
import { CITIES_TEXT, findSharedDay, formatColumnHeading } from '../../text/cities.ts';
import { formatMetricNote } from '../../text/score.ts';
import { Heading } from '../../ui/heading.tsx';
import { Card, Divider } from '../../ui/layout/card.tsx';
import { TableRow } from '../../ui/layout/table-row.tsx';
import { useLayout } from '../../ui/layout/use-layout.ts';
import { Text } from '../../ui/text.tsx';
import { sizes, spacing } from '../../ui/tokens.ts';
import { SourceNotice, WeatherCredit } from '../shell/weather-credit.tsx';
import { SavedCityRow } from './saved-city-row.tsx';

export function SavedCities({ onSelect }: { onSelect: (city: City) => void }): ReactNode {
  const { kinds, rows } = useAtomValue(comparisonAtom);
  const metricNote = formatMetricNote(useAtomValue(alertMetricAtom));
  const { isNarrow } = useLayout();

  if (rows.length === 0) {
    return (
      <Text variant="small" color="soft" style={styles.note}>
        {CITIES_TEXT.savedHint}
      </Text>
    );
  }

  const sharedDays = { sunrise: findSharedDay(rows, 'sunrise'), sunset: findSharedDay(rows, 'sunset') };
  return (
    <View>
      <TableRow
        hasLongLabel
        style={styles.headings}
        label={<Heading>{CITIES_TEXT.saved}</Heading>}
        columns={isNarrow ? [] : kinds}
      >
        {(kind) => (
          <Text variant="small" color="soft">
            {formatColumnHeading(kind, sharedDays[kind])}
          </Text>
        )}
      </TableRow>
      <Card isFullBleed>
        {rows.map((row, index) => (
          <Fragment key={row.forecast.city.id}>
            {index > 0 && <Divider />}
            <SavedCityRow row={row} kinds={kinds} sharedDays={sharedDays} onSelect={onSelect} />
          </Fragment>
        ))}
      </Card>
      {metricNote !== null && (
        <Text variant="caption" color="soft" style={styles.note}>
          {metricNote}
        </Text>
      )}
      <WeatherCredit>
        <SourceNotice />
      </WeatherCredit>
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { paddingLeft: spacing.lg, paddingRight: sizes.touchTarget, paddingVertical: spacing.sm },
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
