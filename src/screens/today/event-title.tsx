import type { ReactNode } from 'react';
import type { CityForecast } from '../../domain/forecast/city-forecast.ts';
import type { EventSlot } from '../../domain/forecast/focus.ts';
import { formatSlotName } from '../../text/event-name.ts';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout/row.tsx';
import { Text } from '../../ui/text.tsx';

interface EventTitleProps {
  slot: EventSlot;
  forecast: CityForecast;
  variant?: 'body' | 'title';
}

export function EventTitle({ slot, forecast, variant = 'body' }: EventTitleProps): ReactNode {
  return (
    <Row>
      <Icon name={slot.kind} size={variant === 'body' ? 18 : 26} />
      <Text variant={variant} weight="medium">
        {formatSlotName(slot, forecast)}
      </Text>
    </Row>
  );
}
