import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, use, useCallback, useMemo } from 'react';
import { BackHandler, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/core/i18n/translate';
import { createThemedStyles } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';

import { AppText } from './app-text';
import { IconButton, IconButtonSizeContext } from './icon-button';
import { Column, Row } from './layout';

const DEFAULT_DETENTS = [0.3, 0.6, 1];
const SPRING = { damping: 20, stiffness: 190, mass: 0.85 };
/** A gloved tap moves several points; only a longer movement starts a drag. */
const DRAG_THRESHOLD: [number, number] = [-12, 12];

interface SheetProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Before the title: a back button or an icon disc. */
  readonly leading?: ReactNode;
  readonly actions?: ReactNode;
  /** Adds a close button, closing by drag and Android's back button. Unmount the sheet in it. */
  readonly onClose?: () => void;
  /** Heights as fractions of the space below `topInset`; pass a constant. */
  readonly detents?: readonly number[];
  readonly initialDetentIndex?: number;
  /** The height at the top of the parent that the sheet never covers; by default the status bar. */
  readonly topInset?: number;
  /** False when the children bring their own BottomSheetFlatList or BottomSheetSectionList. */
  readonly scrolls?: boolean;
  readonly children: ReactNode;
}

/** A draggable panel over a map, as the last child of its screen. Text entry belongs in a Dialog. */
export function Sheet({
  title,
  subtitle,
  leading,
  actions,
  onClose,
  detents = DEFAULT_DETENTS,
  initialDetentIndex = Math.min(1, detents.length - 1),
  topInset,
  scrolls = true,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isInFlight = use(IconButtonSizeContext) === 'flight';
  const snapPoints = useMemo(() => detents.map((fraction) => `${fraction * 100}%`), [detents]);
  useAndroidBackButton(onClose);

  const dockedMargins = {
    marginLeft: width - sizes.panelMaxWidth - spacing.gutter,
    marginRight: spacing.gutter,
  };
  return (
    <BottomSheet
      index={initialDetentIndex}
      snapPoints={snapPoints}
      topInset={topInset ?? insets.top + spacing.sm}
      enableDynamicSizing={false}
      enablePanDownToClose={onClose !== undefined}
      onClose={onClose}
      activeOffsetY={DRAG_THRESHOLD}
      animationConfigs={SPRING}
      accessible={false}
      backgroundComponent={SheetBackground}
      handleStyle={isInFlight && styles.flightHandle}
      handleIndicatorStyle={styles.handle}
      style={width >= sizes.wideBreakpoint && dockedMargins}
    >
      <Row gap="md" style={styles.header}>
        {leading}
        <Column grow>
          <AppText role="heading" variant="subtitle" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" color="secondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        <Row gap={isInFlight ? 'md' : 'sm'}>
          {actions}
          {onClose && <IconButton icon={X} label={t('common.close')} onPress={onClose} />}
        </Row>
      </Row>
      {scrolls ? (
        // Otherwise, with the keyboard open, this view takes the first tap in a child's Dialog.
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}>
            {children}
          </View>
        </BottomSheetScrollView>
      ) : (
        children
      )}
    </BottomSheet>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function useAndroidBackButton(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (onBack === undefined) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack])
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0px 0px 0px 1px ${colors.divider}, ${colors.shadow}`,
  },
  handle: { width: 36, height: 5, backgroundColor: colors.outline },
  flightHandle: { paddingBottom: spacing.xxs },
  header: {
    minHeight: sizes.control,
    paddingLeft: spacing.xl,
    paddingRight: spacing.gutter,
    paddingBottom: spacing.md,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
}));
