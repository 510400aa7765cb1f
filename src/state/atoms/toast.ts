import { atom } from 'jotai/vanilla';

/** The latest toast. It is an object, so that repeating a message still notifies subscribers. */
export const toastAtom = atom<{ message: string } | null>(null);
