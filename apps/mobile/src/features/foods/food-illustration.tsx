import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import type { SeedKey } from '../../services/api/types';
import { findFood } from './find-food';
import { Illustration } from './illustration';
import { SEED_CATEGORY_ILLUSTRATIONS } from './seed-categories';

interface FoodIllustrationProps {
  /** Any text that a user or a shop gave the food. */
  name: string;
  seedKey?: SeedKey | null;
  imageUrl?: string | null;
  size: number;
}

const PHOTO_RADIUS_RATIO = 0.25;

/** Shows the product photo, else (also when it fails to load) the food's picture, else the category's. */
export function FoodIllustration({
  name,
  seedKey,
  imageUrl,
  size,
}: FoodIllustrationProps): ReactNode {
  // Holds the URL, not a flag, because a list recycles this component for other items.
  const [failedImageUrl, setFailedImageUrl] = useState<string | null>(null);

  if (imageUrl && imageUrl !== failedImageUrl) {
    return (
      <Image
        testID="product-photo"
        source={{ uri: imageUrl }}
        recyclingKey={imageUrl}
        accessible={false}
        style={{ width: size, height: size, borderRadius: size * PHOTO_RADIUS_RATIO }}
        onError={() => {
          setFailedImageUrl(imageUrl);
        }}
      />
    );
  }
  const illustration =
    findFood(name)?.illustration ?? SEED_CATEGORY_ILLUSTRATIONS[seedKey ?? 'other'];
  return <Illustration name={illustration} size={size} />;
}
