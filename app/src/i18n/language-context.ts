import type { Lang } from '@travel-safety/domain/language';
import { createContext, useContext } from 'react';

const LanguageContext = createContext<Lang>('en');

export const LanguageProvider = LanguageContext.Provider;

export function useLang(): Lang {
  return useContext(LanguageContext);
}

export function useMessages<Messages>(catalogue: Record<Lang, Messages>): Messages {
  return catalogue[useLang()];
}
