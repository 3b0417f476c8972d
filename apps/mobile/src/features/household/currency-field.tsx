import { useMemo, type ReactNode } from 'react';
import { SelectField } from '../../components/select-field';
import { describeCurrency, listCurrencyOptions } from './currencies';

interface CurrencyFieldProps {
  currency: string;
  onChange: (currency: string) => void;
}

export function CurrencyField({ currency, onChange }: CurrencyFieldProps): ReactNode {
  const options = useMemo(() => listCurrencyOptions(currency), [currency]);
  return (
    <SelectField
      label="Currency"
      options={options}
      value={currency}
      valueText={describeCurrency(currency)}
      hint="Used for prices and Insights. Prices you've already entered aren't converted."
      onChange={onChange}
    />
  );
}
