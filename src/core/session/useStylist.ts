import type { Stylist } from '@foilio/domain/entities/stylist';
import type { Formatters } from '@foilio/domain/formatters';
import { createContext, useContext } from 'react';

interface StylistContextValue {
  stylist: Stylist;
  formatters: Formatters;
}

export const StylistContext = createContext<StylistContextValue | null>(null);

function useStylistContext(): StylistContextValue {
  const value = useContext(StylistContext);
  if (!value) throw new Error('useStylist and useFormatters require a StylistContext provider');
  return value;
}

export function useStylist(): Stylist {
  return useStylistContext().stylist;
}

export function useFormatters(): Formatters {
  return useStylistContext().formatters;
}
