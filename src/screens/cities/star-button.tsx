import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import type { City } from '../../domain/cities/city.ts';
import { toggleSavedCity } from '../../state/actions/toggle-saved-city.ts';
import { savedCitiesAtom } from '../../state/atoms/settings.ts';
import { formatStarAction } from '../../text/cities.ts';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { useApp } from '../shell/app-provider.tsx';

export function StarButton({ city }: { city: City }): ReactNode {
  const app = useApp();
  const isSaved = useAtomValue(savedCitiesAtom).some(({ id }) => id === city.id);
  return (
    <IconButton
      name="star"
      size={18}
      color={isSaved ? 'text' : 'soft'}
      isFilled={isSaved}
      label={formatStarAction(city, isSaved)}
      onPress={() => void toggleSavedCity(app, city)}
    />
  );
}
