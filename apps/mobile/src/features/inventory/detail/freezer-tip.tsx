import type { ReactNode } from 'react';
import { MascotCard } from '../../../components/mascot-card';
import type { Item } from '../../../services/api/types';
import type { IsoDate } from '../../../shared/dates';
import { formatCount } from '../../../shared/text';
import { findFood } from '../../foods/find-food';
import { canFreeze } from '../storage-actions';

const DAYS_PER_MONTH = 30;

export function FreezerTip({ item, today }: { item: Item; today: IsoDate }): ReactNode {
  const freezerDays = findFood(item.name)?.shelfDays.freezer;
  if (freezerDays === undefined || !canFreeze(item, today)) return null;

  const monthCount = Math.floor(freezerDays / DAYS_PER_MONTH);
  const duration =
    monthCount > 0 ? formatCount(monthCount, 'month') : formatCount(freezerDays, 'day');
  return (
    <MascotCard
      mood="happy"
      tone="brand"
      title="Won't finish it in time?"
      message={`It keeps about ${duration} in the freezer.`}
    />
  );
}
