import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightTheme, radius, shadows, sizes, spacing, useTheme } from '../../shared/theme';
import { Illustration } from '../foods/illustration';
import type { IllustrationName } from '../foods/illustration-icons';
import { buildCoverDesign } from './cover-design';
import type { RecipeSuggestion } from './rank-recipes';

export const COVER_HEIGHT = sizes.tileLarge + spacing.xl;

function SideIllustration({ name }: { name: IllustrationName | undefined }): ReactNode {
  return (
    <View style={styles.side}>{name && <Illustration name={name} size={sizes.touchTarget} />}</View>
  );
}

/** An illustrated cover. A photo is drawn over it, so it also shows while one loads or fails. */
export function RecipeCover({ suggestion }: { suggestion: RecipeSuggestion }): ReactNode {
  const { colors } = useTheme();
  const { title, image } = suggestion.recipe;
  const { dish, sideIllustrations } = buildCoverDesign(title, suggestion.ingredients);

  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: colors[dish.tone].container }]}>
      <SideIllustration name={sideIllustrations[0]} />
      <View style={styles.plate}>
        <Illustration name={dish.illustration} size={sizes.illustrationLarge - spacing.sm} />
      </View>
      <SideIllustration name={sideIllustrations[1]} />
      {image !== null && (
        <Image
          testID="recipe-photo"
          source={{ uri: image }}
          recyclingKey={image}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    height: COVER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  plate: {
    width: sizes.tileLarge,
    height: sizes.tileLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: spacing.sm,
    // A white plate in both themes: several dishes are drawn in dark pans.
    borderColor: lightTheme.colors.background,
    backgroundColor: lightTheme.colors.surface,
    boxShadow: shadows.control,
  },
  side: { width: sizes.touchTarget },
});
