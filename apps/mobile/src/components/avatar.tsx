import type { ReactNode } from 'react';
import { radius, sizes, type Tone } from '../shared/theme';
import { Text } from './text';
import { Tile } from './tile';

interface AvatarProps {
  name: string;
  tone: Tone;
  isLarge?: boolean;
}

export function Avatar({ name, tone, isLarge = false }: AvatarProps): ReactNode {
  // Destructuring reads a whole code point, where an index would split an emoji.
  const [initial = ''] = name;
  return (
    <Tile
      tone={tone}
      size={isLarge ? sizes.tileLarge : sizes.iconCircle}
      borderRadius={radius.round}
    >
      <Text variant={isLarge ? 'display' : 'label'} color={tone} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </Tile>
  );
}
