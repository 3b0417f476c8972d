import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { radius, sizes, useTheme, type Tone } from '../shared/theme';
import { Tile } from './tile';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconCircle({ icon: Icon, tone = 'brand' }: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Tile tone={tone} size={sizes.iconCircle} borderRadius={radius.round}>
      <Icon size={sizes.iconMedium} color={colors[tone].text} />
    </Tile>
  );
}
