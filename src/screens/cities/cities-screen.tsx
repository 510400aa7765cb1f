import type { ReactNode } from 'react';
import { Deferred } from '../../ui/layout/deferred.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { useScreenShown } from '../shell/use-screen-shown.ts';
import { CityPicker } from './city-picker.tsx';

export function CitiesScreen(): ReactNode {
  useScreenShown('cities');
  return (
    <Screen>
      <Deferred>
        <CityPicker />
      </Deferred>
    </Screen>
  );
}
