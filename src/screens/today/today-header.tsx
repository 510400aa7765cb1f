import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CityForecast } from '../../domain/forecast/city-forecast.ts';
import type { EventForecast } from '../../domain/forecast/event-forecast.ts';
import { refreshWeather } from '../../state/actions/refresh-weather.ts';
import { shareText } from '../../state/actions/share-text.ts';
import { refreshStatusAtom } from '../../state/atoms/forecast.ts';
import { nowAtom } from '../../state/atoms/now.ts';
import { formatLongDate } from '../../text/date.ts';
import { formatUpdatedAt, UPDATING } from '../../text/freshness.ts';
import { formatShareAction, formatShareText, TODAY_TEXT } from '../../text/today.ts';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { Row, SplitRow } from '../../ui/layout/row.tsx';
import { useLayout } from '../../ui/layout/use-layout.ts';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useApp } from '../shell/app-provider.tsx';
import { useTimeFormat } from '../shell/use-time-format.ts';
import { SourceNotice } from '../shell/weather-credit.tsx';
import { CityButton } from './city-button.tsx';

const MAX_TITLE_LENGTH = 20;

interface TodayHeaderProps {
  forecast: CityForecast;
  focusEvent: EventForecast | null;
}

export function TodayHeader({ forecast, focusEvent }: TodayHeaderProps): ReactNode {
  const app = useApp();
  const now = useAtomValue(nowAtom);
  const { isRefreshing } = useAtomValue(refreshStatusAtom);
  const format = useTimeFormat(forecast);
  const { textScale } = useLayout();
  const { city, snapshot, days } = forecast;

  return (
    <View>
      <Row gap="xxs">
        <Row style={styles.city}>
          <CityButton
            name={city.name}
            variant={city.name.length * textScale > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          />
        </Row>
        {focusEvent && (
          <IconButton
            name="share"
            color="soft"
            label={formatShareAction(focusEvent)}
            onPress={() => void shareText(app, formatShareText(focusEvent, forecast, format))}
          />
        )}
        <IconButton
          name="refresh"
          color="soft"
          label={TODAY_TEXT.refresh}
          onPress={() => void refreshWeather(app, 'manual')}
        />
      </Row>
      <SplitRow gap="xs" style={styles.dateRow}>
        <Text variant="small" color="soft">
          {formatLongDate(days[0].date)}
        </Text>
        <SourceNotice />
        <Text variant="small" color="soft">
          {isRefreshing ? UPDATING : snapshot && formatUpdatedAt(snapshot.fetchedAt, now, format)}
        </Text>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  city: { flex: 1 },
  dateRow: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
