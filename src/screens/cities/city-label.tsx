import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { City } from '../../domain/cities/city.ts';
import { formatCityArea } from '../../text/country.ts';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout/row.tsx';
import { Text } from '../../ui/text.tsx';

export function CityLabel({ city, isSelected }: { city: City; isSelected: boolean }): ReactNode {
  return (
    <View>
      <Row wraps gap="xs">
        <Text weight="medium">{city.name}</Text>
        {isSelected && <Icon name="check" size={18} />}
      </Row>
      <Text variant="small" color="soft">
        {formatCityArea(city)}
      </Text>
    </View>
  );
}
