import { Redirect } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { hasSelectedCityAtom } from '../../state/atoms/settings.ts';

export function NotFoundRedirect(): ReactNode {
  return <Redirect href={useAtomValue(hasSelectedCityAtom) ? '/' : '/welcome'} />;
}
