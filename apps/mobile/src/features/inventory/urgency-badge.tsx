import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Badge } from '../../components/badge';
import type { Urgency } from './urgency';

const URGENCY_ICONS: Partial<Record<Urgency, LucideIcon>> = { red: CircleAlert, orange: Clock };

export function UrgencyBadge({ urgency, label }: { urgency: Urgency; label: string }): ReactNode {
  return <Badge label={label} tone={urgency} icon={URGENCY_ICONS[urgency]} />;
}
