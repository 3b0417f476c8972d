import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { StorageLocation } from '../../services/api/types';

interface LocationOption {
  value: StorageLocation;
  label: string;
  icon: LucideIcon;
}

export const LOCATIONS: Record<StorageLocation, LocationOption> = {
  fridge: { value: 'fridge', label: 'Fridge', icon: Refrigerator },
  freezer: { value: 'freezer', label: 'Freezer', icon: Snowflake },
  pantry: { value: 'pantry', label: 'Pantry', icon: Archive },
};

export const LOCATION_OPTIONS = Object.values(LOCATIONS);
