import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../ui/components/Button';
import { LastFormulaSheet } from '../formulas/LastFormulaSheet';
import { useClientFormulas } from '../formulas/useClientFormulas';

interface LastFormulaButtonProps extends Pick<ButtonProps, 'style'> {
  clientId: string;
}

/** Opens the client's card instead when they have no formula, which is usual for a barber. */
export function LastFormulaButton({ clientId, style }: LastFormulaButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNoFormula = useClientFormulas(clientId)?.length === 0;
  // An open sheet keeps its client when the clock moves on to the next appointment.
  const [sheet, setSheet] = useState({ clientId, isVisible: false });

  const buttonProps: ButtonProps = hasNoFormula
    ? {
        label: t('today.hero.clientCard'),
        icon: 'account-outline',
        onPress: () => navigation.navigate('ClientCard', { clientId }),
      }
    : {
        label: t('today.hero.lastFormula'),
        icon: 'flask-outline',
        onPress: () => setSheet({ clientId, isVisible: true }),
      };
  return (
    <>
      <Button {...buttonProps} variant="heroPrimary" isSmall style={style} />
      <LastFormulaSheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />
    </>
  );
}
