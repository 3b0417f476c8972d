import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  opacity,
  radius,
  sizes,
  spacing,
} from '../shared/theme';
import { ListRow } from './list-row';

const THUMB_TRAVEL = sizes.control - sizes.checkbox - 2 * spacing.xxs;

interface SwitchRowProps {
  title: string;
  description?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A row that is a switch along its whole width. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.activeTrack,
            rowProps.isDisabled && styles.disabled,
          ]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: sizes.control,
    padding: spacing.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: opacity.disabled },
}));
