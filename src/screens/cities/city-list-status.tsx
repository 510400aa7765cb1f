import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { loadCityCatalog } from '../../state/actions/load-city-catalog.ts';
import { cityCatalogAtom } from '../../state/atoms/cities.ts';
import { CITIES_TEXT } from '../../text/cities.ts';
import { TRY_AGAIN } from '../../text/shell.ts';
import { Button } from '../../ui/controls/button.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { Text } from '../../ui/text.tsx';
import { useApp } from '../shell/app-provider.tsx';

/** Says why the city list is empty. */
export function CityListStatus(): ReactNode {
  const app = useApp();
  const catalog = useAtomValue(cityCatalogAtom);
  return (
    <Card role="status">
      {catalog === 'loading' && <Text color="soft">{CITIES_TEXT.loading}</Text>}
      {catalog === 'failed' && (
        <>
          <Text>{CITIES_TEXT.loadFailed}</Text>
          <Button variant="compact" label={TRY_AGAIN} onPress={() => void loadCityCatalog(app)} />
        </>
      )}
      {typeof catalog === 'object' && (
        <>
          <Text weight="medium">{CITIES_TEXT.noMatch}</Text>
          <Text variant="small" color="soft">
            {CITIES_TEXT.noMatchHint}
          </Text>
        </>
      )}
    </Card>
  );
}
