import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../components/card';
import { CheckRow } from '../../components/check-row';
import { Text } from '../../components/text';
import { formatFullDate } from '../../shared/date-format';
import { countDaysBetween, type IsoDate } from '../../shared/dates';
import { capitalizeText } from '../../shared/text';
import { useToday } from '../../shared/use-today';
import { describeDaysLeft } from '../inventory/urgency';

interface DateChoicesProps {
  dates: IsoDate[];
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function DateChoices({ dates, selectedDate, onSelect }: DateChoicesProps): ReactNode {
  const today = useToday();
  const title = dates.length === 1 ? 'Is this the date?' : 'Which date is it?';
  return (
    <>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {dates.map((date) => (
            <CheckRow
              key={date}
              role="radio"
              // Always with the year, because the user compares it with the pack.
              title={formatFullDate(date)}
              description={capitalizeText(describeDaysLeft(countDaysBetween(today, date)))}
              isChecked={date === selectedDate}
              onPress={() => onSelect(date)}
            />
          ))}
        </RowGroup>
      </View>
    </>
  );
}
