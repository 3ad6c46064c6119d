import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '../overlays/confirmation';

/**
 * Asks before a form with changes closes. Returns `leaveForm`, which leaves without asking: call
 * it after a save or delete. It goes back, unless it is given another way to navigate.
 */
export function useDiscardGuard(hasChanges: boolean): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave =
      isLeaveAllowed.current ||
      (await askConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function leaveForm(navigate = navigation.goBack) {
    isLeaveAllowed.current = true;
    navigate();
  };
}
