import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { typography, useTheme, type Colors, type Tone } from '../shared/theme';

type TextColor = Tone | 'default' | 'muted';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  isCentered?: boolean;
  children: ReactNode;
}

function getTextColor(colors: Colors, color: TextColor): string {
  if (color === 'default') return colors.onSurface;
  if (color === 'muted') return colors.onSurfaceVariant;
  return colors[color].text;
}

export function Text({
  variant = 'body',
  color = 'default',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <PaperText
      {...textProps}
      style={[
        typography[variant],
        { color: getTextColor(colors, color), flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
