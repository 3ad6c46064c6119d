import { createFormatters } from '@foilio/domain/formatters';
import { getTheme } from '@foilio/domain/themes';
import { useMemo, type ReactNode } from 'react';
import { useRecord } from '../core/query/useLocalQuery';
import { useSession } from '../core/session/useSession';
import { StylistContext } from '../core/session/useStylist';
import { ThemeContext } from '../ui/theme';

/** Provides the stylist's profile, and the formatters and theme that follow from it. */
export function StylistProvider({ children }: { children: ReactNode }) {
  const stylist = useRecord('stylist', useSession().stylistId);
  const value = useMemo(
    () => stylist && { stylist, formatters: createFormatters(stylist) },
    [stylist],
  );
  if (!value) return null;
  return (
    <StylistContext value={value}>
      <ThemeContext value={getTheme(value.stylist.themeId)}>{children}</ThemeContext>
    </StylistContext>
  );
}
