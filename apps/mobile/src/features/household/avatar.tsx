import type { ReactNode } from 'react';
import { Text } from '../../components/text';
import { Tile } from '../../components/tile';
import { radius, sizes, type Tone } from '../../shared/theme';

const MEMBER_TONES: Tone[] = ['orange', 'green', 'blue', 'red'];

/** Returns a tint that differs from those of the members before and after `memberIndex`. */
export function getMemberTone(memberIndex: number): Tone {
  return MEMBER_TONES[memberIndex % MEMBER_TONES.length] ?? 'brand';
}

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
