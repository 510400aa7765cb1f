import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CityMatch } from '../../domain/cities/city-match.ts';
import type { City } from '../../domain/cities/city.ts';
import { selectedCityAtom } from '../../state/atoms/settings.ts';
import { describeCityMatch, formatDestination } from '../../text/cities.ts';
import { Touchable } from '../../ui/controls/touchable.tsx';
import { Divider } from '../../ui/layout/card.tsx';
import { Row } from '../../ui/layout/row.tsx';
import { Text } from '../../ui/text.tsx';
import { colors, radius, spacing } from '../../ui/tokens.ts';
import { CityLabel } from './city-label.tsx';
import { StarButton } from './star-button.tsx';

interface CityRowProps {
  match: CityMatch;
  isFirst: boolean;
  isLast: boolean;
  onSelect: (city: City) => void;
}

export function CityRow({ match, isFirst, isLast, onSelect }: CityRowProps): ReactNode {
  const selectedCity = useAtomValue(selectedCityAtom);
  const { city, destination } = match;
  const isSelected = selectedCity?.id === city.id;

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <Row gap="xxs">
        <Touchable
          testID="city-row"
          aria-label={describeCityMatch(match, isSelected)}
          onPress={() => onSelect(city)}
          style={styles.city}
        >
          <CityLabel city={city} isSelected={isSelected} />
          {destination !== null && <Text variant="small">{formatDestination(destination)}</Text>}
        </Touchable>
        {selectedCity && <StarButton city={city} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  city: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.sm },
});
