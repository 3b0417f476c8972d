import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldButton } from '../../components/field-frame';
import { OptionSheet } from '../../components/option-sheet';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { sizes, useTheme } from '../../shared/theme';
import { describeCurrency, listCurrencyOptions } from './currencies';

interface CurrencyFieldProps {
  currency: string;
  onChange: (currency: string) => void;
}

export function CurrencyField({ currency, onChange }: CurrencyFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const description = describeCurrency(currency);

  return (
    <Section title="Currency">
      <FieldButton
        accessibilityLabel={`Currency: ${description}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text style={styles.value}>{description}</Text>
        <ChevronDown size={sizes.iconMedium} color={colors.onSurface} />
      </FieldButton>
      <Text variant="caption" color="muted">
        {"Used for prices and Insights. Prices you've already entered aren't converted."}
      </Text>
      {isSheetOpen && (
        <OptionSheet
          title="Currency"
          options={listCurrencyOptions(currency)}
          selectedValue={currency}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1 },
});
