import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import cheering from '../../assets/mascot/cheering.svg';
import happy from '../../assets/mascot/happy.svg';
import searching from '../../assets/mascot/searching.svg';
import sleeping from '../../assets/mascot/sleeping.svg';
import worried from '../../assets/mascot/worried.svg';

const MASCOT_IMAGES = { cheering, happy, searching, sleeping, worried };

export type MascotMood = keyof typeof MASCOT_IMAGES;

export function Mascot({ mood, size }: { mood: MascotMood; size: number }): ReactNode {
  return (
    <Image
      accessibilityLabel=""
      aria-hidden
      source={MASCOT_IMAGES[mood]}
      style={{ width: size, height: size }}
    />
  );
}
