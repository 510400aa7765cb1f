import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { refreshHistory } from '../../state/actions/refresh-history.ts';
import { historyRowsAtom, historyStatusAtom } from '../../state/atoms/history.ts';
import { selectedCityAtom } from '../../state/atoms/settings.ts';
import {
  describeHistoryChart,
  formatHistoryFailure,
  formatHistorySubtitle,
  HISTORY_TEXT,
} from '../../text/history.ts';
import { SCREEN_TITLES, TRY_AGAIN } from '../../text/shell.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/controls/button.tsx';
import { HistoryChart } from '../../ui/graphics/history-chart.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { Column, Columns } from '../../ui/layout/columns.tsx';
import { Deferred } from '../../ui/layout/deferred.tsx';
import { Screen, ScreenTitle, useContentStyle } from '../../ui/layout/screen.tsx';
import { useApp } from '../shell/app-provider.tsx';
import { usePullToRefresh } from '../shell/use-pull-to-refresh.tsx';
import { useScreenShown } from '../shell/use-screen-shown.ts';
import { SourceNotice, WeatherCredit } from '../shell/weather-credit.tsx';
import { HistoryList } from './history-list.tsx';

export function HistoryScreen(): ReactNode {
  const app = useApp();
  const city = useAtomValue(selectedCityAtom);
  const rows = useAtomValue(historyRowsAtom);
  const status = useAtomValue(historyStatusAtom);
  const contentStyle = useContentStyle(2);
  const refreshControl = usePullToRefresh();
  useScreenShown('history');
  if (!city) return null;

  return (
    <Screen>
      <ScrollView testID="history" contentContainerStyle={contentStyle} refreshControl={refreshControl}>
        <ScreenTitle
          title={SCREEN_TITLES.history}
          detail={status === 'loading' ? HISTORY_TEXT.loading : formatHistorySubtitle(city.name, rows)}
        />
        <Columns>
          <Column>
            {status !== 'idle' && status !== 'loading' && (
              <>
                <Banner icon="offline" title={formatHistoryFailure(status)} />
                <Button variant="compact" label={TRY_AGAIN} onPress={() => void refreshHistory(app)} />
              </>
            )}
            <Card>
              <HistoryChart rows={rows} description={describeHistoryChart(rows)} />
            </Card>
          </Column>
          <Column>
            <Deferred key={city.id}>
              <HistoryList rows={rows} />
            </Deferred>
          </Column>
        </Columns>
        <WeatherCredit>
          <SourceNotice />
        </WeatherCredit>
      </ScrollView>
    </Screen>
  );
}
