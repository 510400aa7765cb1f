import { router, useScrollToTop } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import type { CityMatch } from '../../domain/cities/city-match.ts';
import type { City } from '../../domain/cities/city.ts';
import { selectCity } from '../../state/actions/select-city.ts';
import { hasSelectedCityAtom } from '../../state/atoms/settings.ts';
import { CITIES_TEXT } from '../../text/cities.ts';
import { SCREEN_TITLES } from '../../text/shell.ts';
import { SearchField } from '../../ui/controls/search-field.tsx';
import { Heading } from '../../ui/heading.tsx';
import { ScreenTitle, useContentStyle } from '../../ui/layout/screen.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useApp } from '../shell/app-provider.tsx';
import { CityListStatus } from './city-list-status.tsx';
import { CityRow } from './city-row.tsx';
import { MatchLocationRow } from './match-location-row.tsx';
import { SavedCities } from './saved-cities.tsx';
import { useCityMatches } from './use-city-matches.ts';

export function CityPicker(): ReactNode {
  const app = useApp();
  const hasSelectedCity = useAtomValue(hasSelectedCityAtom);
  const [input, setInput] = useState('');
  const query = useDeferredValue(input.trim());
  const { matches, loadMore } = useCityMatches(query);
  const listRef = useRef<FlatList<CityMatch>>(null);
  const contentStyle = useContentStyle(1);
  useScrollToTop(listRef);

  function returnToToday(): void {
    Keyboard.dismiss();
    setInput('');
    // On the first run, the guards in RootLayout open Today.
    if (hasSelectedCity) router.navigate('/');
  }

  function handleSelect(city: City): void {
    void selectCity(app, city);
    returnToToday();
  }

  return (
    <FlatList
      ref={listRef}
      data={matches}
      keyExtractor={({ city }) => city.id}
      renderItem={({ item, index }) => (
        <CityRow
          match={item}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
          onSelect={handleSelect}
        />
      )}
      ListHeaderComponent={
        <>
          <ScreenTitle title={SCREEN_TITLES.cities} />
          <View style={styles.controls}>
            <MatchLocationRow onMatch={returnToToday} />
            <SearchField
              testID="city-search"
              label={CITIES_TEXT.search}
              clearLabel={CITIES_TEXT.clearSearch}
              value={input}
              onChange={setInput}
            />
          </View>
          {query === '' && (
            <>
              {hasSelectedCity && <SavedCities onSelect={handleSelect} />}
              <View style={styles.listHeading}>
                <Heading>{CITIES_TEXT.allCities}</Heading>
              </View>
            </>
          )}
        </>
      }
      ListEmptyComponent={CityListStatus}
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      windowSize={5}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, marginBottom: spacing.sm },
  listHeading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
