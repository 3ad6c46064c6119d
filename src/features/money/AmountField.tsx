import { useContext, useMemo } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { StylistContext } from '../../core/session/useStylist';
import { FormTextField } from '../../ui/forms/FormTextField';
import type { TextFieldProps } from '../../ui/forms/TextField';

interface AmountFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** An ISO 4217 code, for a form outside a session. The default is the stylist's currency. */
  currency?: string;
}

function getCurrencySymbol(currency: string, locale: string): string {
  const zeroAmount = new Intl.NumberFormat(locale, { style: 'currency', currency }).format(0);
  return zeroAmount.replace(/[\d.,\s]/g, '');
}

/** Validate its text with `createAmountInputSchema`. */
export function AmountField<Values extends FieldValues, Output>({
  currency,
  ...props
}: AmountFieldProps<Values, Output>) {
  const stylist = useContext(StylistContext)?.stylist;
  const currencyCode = currency ?? stylist?.currency;
  const locale = stylist ? `en-${stylist.country}` : 'en';
  const symbol = useMemo(
    () => currencyCode && getCurrencySymbol(currencyCode, locale),
    [currencyCode, locale],
  );
  return (
    <FormTextField
      prefix={symbol}
      placeholder="0"
      inputMode="decimal"
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}
