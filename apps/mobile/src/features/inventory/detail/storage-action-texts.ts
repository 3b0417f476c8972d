import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { StorageAction } from '../storage-actions';

interface StorageActionTexts {
  icon: LucideIcon;
  title: string;
  confirmLabel: string;
  pastParticiple: string;
}

export const STORAGE_ACTION_TEXTS: Record<StorageAction, StorageActionTexts> = {
  freeze: {
    icon: Snowflake,
    title: 'Freeze it',
    confirmLabel: 'Move to the freezer',
    pastParticiple: 'frozen',
  },
  thaw: {
    icon: Droplets,
    title: 'Thaw',
    confirmLabel: 'Take out of the freezer',
    pastParticiple: 'taken out to thaw',
  },
  open: {
    icon: PackageOpen,
    title: 'Opened',
    confirmLabel: 'Mark as opened',
    pastParticiple: 'opened',
  },
};
