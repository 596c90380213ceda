import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { t } from '@/core/i18n/translate';
import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { fixedColors, hues, radii, sizes, spacing } from '@/core/theme/tokens';

import { useTalk, useTeam } from '../team-context';

/** A gloved finger that slides this far off the button is still holding it. */
const PRESS_RETENTION = 120;

/** Transmits while held. `TalkStatus` says who talks, and why the button is disabled. */
export function TalkButton() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { transmitter, speakerId, permission, press, release } = useTalk((talk) => talk);
  const isConnected = useTeam(({ connection }) => connection === 'connected');
  const isAvailable = isConnected && permission !== 'denied';
  const isTransmitting = transmitter.status === 'transmitting';
  // No release event comes from a button that has been disabled or unmounted.
  useEffect(() => release, [release, isAvailable]);

  function getAppearance() {
    if (!isAvailable) return { Icon: MicOff, fill: colors.background, ink: colors.secondary };
    if (isTransmitting) return { Icon: Mic, fill: hues.green, ink: fixedColors.white };
    if (speakerId !== null) return { Icon: Volume2, fill: colors.surface, ink: colors.success };
    return { Icon: Mic, fill: colors.accent, ink: colors.onAccent };
  }
  const { Icon, fill, ink } = getAppearance();

  return (
    <Pressable
      role="button"
      aria-label={t('team.talk.label')}
      accessibilityHint={t('team.talk.toggleHint')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={transmitter.status === 'idle' ? press : release}
      disabled={!isAvailable}
      pressRetentionOffset={PRESS_RETENTION}
      onPressIn={press}
      onPressOut={release}
      style={[
        styles.button,
        { backgroundColor: fill },
        (isTransmitting || speakerId !== null) && styles.live,
      ]}
    >
      <Icon color={ink} size={sizes.iconFlight} />
      <AppText variant="label" selectable={false} allowFontScaling={false} style={{ color: ink }}>
        {t(isTransmitting ? 'team.talk.onAir' : 'team.talk.caption')}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.talkTarget,
    height: sizes.talkTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.round,
    borderWidth: sizes.instrumentBorder,
    borderColor: colors.instrumentBorder,
    boxShadow: colors.shadow,
  },
  live: { boxShadow: `0px 0px 0px ${spacing.sm}px ${hues.green}66` },
}));
