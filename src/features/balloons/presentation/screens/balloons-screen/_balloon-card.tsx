import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { AppText } from '@/core/components/app-text';
import { BalloonIcon } from '@/core/components/balloon-icon';
import { Figure } from '@/core/components/figure';
import { IconDisc } from '@/core/components/icon-disc';
import { Column, Row } from '@/core/components/layout';
import { Card } from '@/core/components/section';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { sumBy } from '@/core/math/sum-by';
import { useTheme } from '@/core/theme/theme';
import { hues, sizes } from '@/core/theme/tokens';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { Profile } from '../../../domain/profiles';

const DISC_COLORS = [hues.blue, hues.teal, hues.purple, hues.pink, hues.green];

export function BalloonCard({
  profile,
  index,
}: {
  readonly profile: Profile;
  readonly index: number;
}) {
  const { colors } = useTheme();
  const format = useFormatter();
  const { id, name, registration, cylinders } = profile;
  const details = [registration, t('balloons.cylinderCount', { count: cylinders.length })];
  const capacityKg =
    cylinders.length > 0 ? sumBy(cylinders, (cylinder) => cylinder.capacityKg) : null;

  return (
    <Touchable onPress={() => router.push(`/balloons/${id}`)}>
      <Card>
        <Row gap="md">
          <IconDisc
            icon={BalloonIcon}
            size="large"
            color={DISC_COLORS[index % DISC_COLORS.length]}
          />
          <Column grow gap="xxs">
            <AppText variant="headline">{name}</AppText>
            <AppText variant="detail" color="secondary">
              {details.filter(Boolean).join(' · ')}
            </AppText>
          </Column>
          <ChevronRight color={colors.outline} size={sizes.icon} />
        </Row>
        <Row wrap gap="md" justify="space-between">
          <Figure label={t('balloons.list.volume')} {...format.volume(profile.envelopeVolumeM3)} />
          <Figure label={t('balloons.form.mtow')} {...format.mass(profile.mtowKg)} />
          <Figure label={t('balloons.list.gas')} {...format.mass(capacityKg)} />
        </Row>
      </Card>
    </Touchable>
  );
}
