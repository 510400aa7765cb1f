import type { ReactNode } from 'react';
import type { EventForecast } from '../../domain/forecast/event-forecast.ts';
import { listWeatherNotes } from '../../domain/weather/weather-notes.ts';
import { WEATHER_NOTE_LABELS } from '../../text/weather-notes.ts';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout/row.tsx';
import { Text } from '../../ui/text.tsx';

export function WeatherNotes({ event }: { event: EventForecast }): ReactNode {
  const notes = listWeatherNotes(event);
  if (notes.length === 0) return null;
  return (
    <Row wraps gap="md">
      {notes.map((note) => (
        <Row key={note} gap="xs">
          <Icon name={note} size={15} />
          <Text variant="small" weight="medium">
            {WEATHER_NOTE_LABELS[note]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
