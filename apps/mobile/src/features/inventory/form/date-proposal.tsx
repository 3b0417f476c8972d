import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/notice';
import { TextButton } from '../../../components/text-button';
import type { Item } from '../../../services/api/types';
import { formatDate } from '../../../shared/date-format';
import type { IsoDate } from '../../../shared/dates';
import { useToday } from '../../../shared/use-today';
import { proposeExpiryDate, type ItemStorage } from '../storage-actions';

interface DateProposalProps {
  savedItem: Item;
  values: ItemStorage & Pick<Item, 'expiry_date'>;
  onAccept: (date: IsoDate) => void;
}

/** Offers a new date when an edit freezes, thaws or opens an item but leaves its date as it was. */
export function DateProposal({ savedItem, values, onAccept }: DateProposalProps): ReactNode {
  const today = useToday();
  const proposedDate = proposeExpiryDate(savedItem, values, today);
  const isDateEdited = values.expiry_date !== savedItem.expiry_date;
  if (isDateEdited || proposedDate === null || proposedDate === savedItem.expiry_date) return null;

  return (
    <Notice
      tone="orange"
      icon={CalendarClock}
      message={`Kept like this, we suggest ${formatDate(proposedDate, today)}.`}
      action={<TextButton label="Use that date" onPress={() => onAccept(proposedDate)} />}
    />
  );
}
