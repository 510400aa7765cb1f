import { atom } from 'jotai/vanilla';

export type ScreenName = 'today' | 'cities' | 'history' | 'settings';

export const visibleScreenAtom = atom<ScreenName | null>(null);
