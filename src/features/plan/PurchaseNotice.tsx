import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/components/Banner';
import type { PurchaseOutcome } from './purchases.service';

const APPEARANCES = {
  pending: { tone: 'accent', icon: 'clock-outline' },
  cancelled: { tone: 'neutral', icon: 'information-outline' },
  nothingToRestore: { tone: 'neutral', icon: 'information-outline' },
  unconfirmed: { tone: 'warning', icon: 'clock-outline' },
  storeFailed: { tone: 'danger', icon: 'alert-circle' },
  refused: { tone: 'danger', icon: 'alert-circle' },
  otherAccount: { tone: 'danger', icon: 'alert-circle' },
} as const;

export function PurchaseNotice({ outcome }: { outcome: PurchaseOutcome | undefined }) {
  const { t } = useTranslation();
  if (!outcome || outcome === 'activated') return null;
  return <Banner {...APPEARANCES[outcome]} message={t(`account.plan.outcomes.${outcome}`)} />;
}
