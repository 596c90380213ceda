import { type Ref, useState } from 'react';
import {
  Platform,
  type StyleProp,
  TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { radii, sizes, spacing, typography } from '@/core/theme/tokens';

import { AppText } from './app-text';
import { Column, Row } from './layout';

const MULTILINE_MIN_HEIGHT = 112;
const MAX_FONT_SCALE = 1.4;
/** A unit takes its width from the input. */
const MAX_UNIT_FONT_SCALE = 1.1;

const keyboards = {
  text: {},
  decimal: { keyboardType: 'decimal-pad' },
  // The iOS decimal pad has no minus key.
  signedDecimal: { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric' },
} as const satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  readonly ref?: Ref<TextInput>;
  readonly label: string;
  readonly kind?: keyof typeof keyboards;
  readonly unit?: string;
  readonly hint?: string;
  readonly error?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  kind = 'text',
  unit,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Column gap="xs" style={style}>
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      <Row style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? [unit, hint].filter(Boolean).join('. ')}
          placeholderTextColor={colors.placeholder}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...keyboards[kind]}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {unit && (
          <AppText
            variant="detail"
            color="secondary"
            maxFontSizeMultiplier={MAX_UNIT_FONT_SCALE}
            style={styles.unit}
          >
            {unit}
          </AppText>
        )}
      </Row>
      {error !== undefined ? (
        <AppText role="alert" variant="tag" color="danger">
          {error}
        </AppText>
      ) : (
        hint && (
          <AppText variant="footnote" color="secondary">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: sizes.instrumentBorder,
    borderColor: colors.outline,
  },
  focused: { borderColor: colors.accent, boxShadow: `0px 0px 0px 3px ${colors.accentSoft}` },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * sizes.instrumentBorder,
    paddingHorizontal: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.headline.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  unit: { paddingRight: spacing.md },
}));
