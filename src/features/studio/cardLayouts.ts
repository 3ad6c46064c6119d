import { CoverLayout } from './layouts/CoverLayout';
import { InsetLayout } from './layouts/InsetLayout';
import { PrintsLayout } from './layouts/PrintsLayout';
import { SideBySideLayout } from './layouts/SideBySideLayout';
import { SplitLayout } from './layouts/SplitLayout';
import { StackedLayout } from './layouts/StackedLayout';

export const CARD_LAYOUTS = [
  { name: 'sideBySide', icon: 'view-column', requiresPro: false, Component: SideBySideLayout },
  { name: 'split', icon: 'compare', requiresPro: false, Component: SplitLayout },
  { name: 'stacked', icon: 'view-agenda', requiresPro: true, Component: StackedLayout },
  {
    name: 'inset',
    icon: 'picture-in-picture-bottom-right-outline',
    requiresPro: true,
    Component: InsetLayout,
  },
  { name: 'prints', icon: 'polaroid', requiresPro: true, Component: PrintsLayout },
  { name: 'cover', icon: 'newspaper-variant-outline', requiresPro: true, Component: CoverLayout },
] as const;

export type CardLayout = (typeof CARD_LAYOUTS)[number];
