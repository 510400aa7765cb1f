import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import type { CityForecast } from '../../domain/forecast/city-forecast.ts';
import { isStale } from '../../domain/weather/freshness.ts';
import { refreshStatusAtom } from '../../state/atoms/forecast.ts';
import { nowAtom } from '../../state/atoms/now.ts';
import { formatRefreshFailure, formatSourceAge } from '../../text/freshness.ts';
import { Banner } from '../../ui/banner.tsx';
import { useTimeFormat } from '../shell/use-time-format.ts';

export function FreshnessBanner({ forecast }: { forecast: CityForecast }): ReactNode {
  const now = useAtomValue(nowAtom);
  const { failure, isRefreshing } = useAtomValue(refreshStatusAtom);
  const format = useTimeFormat(forecast);
  const { snapshot } = forecast;

  if (failure) {
    return (
      <Banner icon="offline" title={formatRefreshFailure(failure.reason, snapshot?.fetchedAt, now, format)} />
    );
  }
  if (!isRefreshing && snapshot?.sourceFetchedAt && isStale(snapshot.sourceFetchedAt, now)) {
    return <Banner icon="info" title={formatSourceAge(snapshot.sourceFetchedAt, now, format)} />;
  }
  return null;
}
