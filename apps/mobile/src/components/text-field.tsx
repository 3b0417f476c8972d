import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, sizes, spacing, typography, useTheme } from '../shared/theme';
import { FieldError, FieldFrame } from './field-frame';
import { Section } from './section';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for assistive technology only. */
  isLabelHidden?: boolean;
  labelAction?: ReactNode;
  error?: string;
  /** A decorative icon or illustration before the text. */
  icon?: ReactNode;
  leadingButton?: ReactNode;
  trailingButton?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  labelAction,
  error,
  icon,
  leadingButton,
  trailingButton,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  const field = (
    <View style={styles.field}>
      <FieldFrame isFocused={isFocused} hasError={Boolean(error)}>
        {icon && <View style={styles.icon}>{icon}</View>}
        {leadingButton}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {trailingButton}
      </FieldFrame>
      <FieldError message={error} />
    </View>
  );

  if (isLabelHidden) return field;
  return (
    <Section title={label} action={labelAction}>
      {field}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xs },
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.md,
    // No lineHeight: iOS would draw the text below the centre of the input.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.onSurface,
    // FieldFrame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
