import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';

import { AppText } from './app-text';
import { Column, Row } from './layout';

interface CodeFieldProps extends Omit<TextInputProps, 'style'> {
  readonly label: string;
  readonly length: number;
  readonly value: string;
  readonly error?: string;
}

/** One box per character, drawn under a single input so that paste and autofill work. */
export function CodeField({ label, length, error, ...inputProps }: CodeFieldProps) {
  const styles = useStyles();
  const { value } = inputProps;
  return (
    <Column gap="xs">
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === value.length && styles.next,
                error !== undefined && styles.invalid,
              ]}
            >
              <AppText variant="instrument" maxFontSizeMultiplier={1.2}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          caretHidden
          autoCorrect={false}
          selectionColor="transparent"
          {...inputProps}
          style={styles.input}
        />
      </View>
      {error !== undefined && (
        <AppText role="alert" variant="tag" color="danger">
          {error}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    height: sizes.flightTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: sizes.instrumentBorder,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  next: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a fully transparent view.
  input: {
    ...StyleSheet.absoluteFill,
    paddingHorizontal: spacing.md,
    color: 'transparent',
    opacity: 0.02,
  },
}));
