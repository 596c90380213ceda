import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/core/theme/theme';
import { sizes, spacing } from '@/core/theme/tokens';

import { AppText } from './app-text';
import type { IconComponent } from './icon';
import { IconDisc } from './icon-disc';
import { Column } from './layout';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

export interface ListRowProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Short text at the end of the row, or under the title with large text. */
  readonly value?: string;
  readonly icon?: IconComponent;
  readonly iconColor?: string;
  /** Replaces the icon disc. */
  readonly leading?: ReactNode;
  /** Replaces the chevron. */
  readonly trailing?: ReactNode;
  readonly isDestructive?: boolean;
  readonly onPress?: () => void;
  /** Makes the row a radio button or a switch in this state. */
  readonly selection?: {
    readonly role: 'radio' | 'switch' | 'checkbox';
    readonly isChecked: boolean;
  };
  readonly disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  leading,
  trailing,
  isDestructive,
  onPress,
  selection,
  disabled,
}: ListRowProps) {
  const { colors } = useTheme();
  const isValueStacked = useIsLargeText();
  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} color={iconColor} size="small" />)}
      <Column grow gap="xxs">
        <AppText variant="headline" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {value && isValueStacked ? <AppText color="secondary">{value}</AppText> : null}
      </Column>
      {value && !isValueStacked ? (
        <AppText color="secondary" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing ?? (onPress && <ChevronRight color={colors.outline} size={sizes.icon} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={selection?.role ?? 'button'}
      aria-checked={selection?.isChecked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '50%' },
});
