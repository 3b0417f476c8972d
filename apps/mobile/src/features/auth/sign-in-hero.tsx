import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Mascot } from '../../components/mascot';
import { Text } from '../../components/text';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles, radius, spacing } from '../../shared/theme';
import { Illustration } from '../foods/illustration';
import type { IllustrationName } from '../foods/illustration-icons';

const MIN_PANEL_HEIGHT = 112;
const MAX_PANEL_HEIGHT = 216;
/** The height of everything else on Sign in, so that a small phone shows the whole form. */
const FORM_HEIGHT = 580;
const MASCOT_SCALE = 0.76;
const FOOD_SCALE = 0.22;

const FOODS: { name: IllustrationName; position: ViewStyle; rotate: string }[] = [
  { name: 'carrot', position: { top: '13%', left: '8%' }, rotate: '-14deg' },
  { name: 'cheese-wedge', position: { top: '13%', right: '8%' }, rotate: '10deg' },
  { name: 'strawberry', position: { bottom: '13%', left: '12%' }, rotate: '8deg' },
  { name: 'broccoli', position: { bottom: '13%', right: '11%' }, rotate: '-8deg' },
];

export function SignInHero(): ReactNode {
  const styles = useStyles();
  const availableHeight = useWindowDimensions().height - FORM_HEIGHT;
  const height = Math.min(Math.max(availableHeight, MIN_PANEL_HEIGHT), MAX_PANEL_HEIGHT);

  return (
    <View style={styles.hero}>
      <View style={[styles.panel, { height }]}>
        {FOODS.map(({ name, position, rotate }) => (
          <View key={name} style={[styles.food, position, { transform: [{ rotate }] }]}>
            <Illustration name={name} size={height * FOOD_SCALE} />
          </View>
        ))}
        <Mascot mood="happy" size={height * MASCOT_SCALE} />
      </View>
      <Text
        role="heading"
        variant="display"
        color="brand"
        isCentered
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        Crisper
      </Text>
      <Text color="muted" isCentered>
        Eat what you have, before it goes off.
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { paddingBottom: spacing.xs },
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  food: { position: 'absolute' },
}));
