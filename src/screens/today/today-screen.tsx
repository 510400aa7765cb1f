import { useAtom, useAtomValue } from 'jotai';
import { startTransition, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { CityForecast } from '../../domain/forecast/city-forecast.ts';
import { getFocus, type EventKey } from '../../domain/forecast/focus.ts';
import { getLightSlot } from '../../domain/forecast/light-slot.ts';
import { cityForecastAtom, focusSelectionAtom, isAwaitingForecastAtom } from '../../state/atoms/forecast.ts';
import { nowAtom } from '../../state/atoms/now.ts';
import { DISCLAIMER } from '../../text/shell.ts';
import { TODAY_TEXT } from '../../text/today.ts';
import { Button } from '../../ui/controls/button.tsx';
import { Column, Columns } from '../../ui/layout/columns.tsx';
import { Deferred } from '../../ui/layout/deferred.tsx';
import { Screen, useContentStyle } from '../../ui/layout/screen.tsx';
import { useLayout } from '../../ui/layout/use-layout.ts';
import { Text } from '../../ui/text.tsx';
import { usePullToRefresh } from '../shell/use-pull-to-refresh.tsx';
import { useScreenShown } from '../shell/use-screen-shown.ts';
import { WeatherCredit } from '../shell/weather-credit.tsx';
import { CompactHeader } from './compact-header.tsx';
import { CurrentConditionsCard } from './current-conditions-card.tsx';
import { FocusCard } from './focus-card.tsx';
import { FreshnessBanner } from './freshness-banner.tsx';
import { LightCard } from './light-card.tsx';
import { RatingsCard } from './ratings-card.tsx';
import { SecondaryCard } from './secondary-card.tsx';
import { SkyColorCard } from './sky-color-card.tsx';
import { TodayHeader } from './today-header.tsx';
import { useScrollReset } from './use-scroll-reset.ts';
import { WeekCard } from './week-card.tsx';

/** The scroll offset at which the focus event's time and score have left the screen. */
const COMPACT_HEADER_OFFSET = 170;

export function TodayScreen(): ReactNode {
  const forecast = useAtomValue(cityForecastAtom);
  useScreenShown('today');
  return <Screen>{forecast && <TodayContent forecast={forecast} />}</Screen>;
}

function TodayContent({ forecast }: { forecast: CityForecast }): ReactNode {
  const now = useAtomValue(nowAtom);
  const isLoading = useAtomValue(isAwaitingForecastAtom);
  const [selection, setSelection] = useAtom(focusSelectionAtom);
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollRef = useScrollReset(forecast.city.id, selection);
  const { isShort } = useLayout();
  const contentStyle = useContentStyle(2);
  const refreshControl = usePullToRefresh();

  const { primary, secondary, isSecondaryNext, isSelected } = getFocus(forecast, now, selection);
  const selectEvent = ({ date, kind }: EventKey): void => startTransition(() => setSelection({ date, kind }));
  // The next event must be readable without scrolling.
  const isSecondaryFirst = isShort && isSecondaryNext && !isSelected;
  const secondaryCard = (
    <SecondaryCard
      slot={secondary}
      forecast={forecast}
      isNext={isSecondaryNext}
      isLoading={isLoading}
      onSelect={selectEvent}
    />
  );

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollRef}
        testID="today"
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > COMPACT_HEADER_OFFSET)}
      >
        <TodayHeader forecast={forecast} focusEvent={primary.event} />
        <Columns>
          <Column>
            <FreshnessBanner forecast={forecast} />
            {isSelected && (
              <Button
                variant="compact"
                icon="back"
                label={TODAY_TEXT.backToNow}
                onPress={() => startTransition(() => setSelection(null))}
              />
            )}
            {isSecondaryFirst && secondaryCard}
            <FocusCard slot={primary} forecast={forecast} isLoading={isLoading} />
            <RatingsCard event={primary.event} snapshot={forecast.snapshot} isLoading={isLoading} />
            <CurrentConditionsCard forecast={forecast} isLoading={isLoading} />
            {!isSecondaryFirst && secondaryCard}
            <Text variant="caption" color="soft" isCentered>
              {DISCLAIMER}
            </Text>
          </Column>
          <Column>
            <Deferred key={forecast.city.id}>
              {primary.event && <SkyColorCard event={primary.event} forecast={forecast} />}
              <LightCard {...getLightSlot(primary, forecast, now)} forecast={forecast} />
              <WeekCard
                forecast={forecast}
                focusEvent={isSelected ? primary.event : null}
                onSelect={selectEvent}
              />
            </Deferred>
          </Column>
        </Columns>
        <WeatherCredit />
      </ScrollView>
      {isScrolled && <CompactHeader slot={primary} forecast={forecast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
