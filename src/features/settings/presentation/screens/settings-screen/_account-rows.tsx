import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { IconDisc } from '@/core/components/icon-disc';
import { ListRow } from '@/core/components/list-row';
import { RowGroup } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { useUser } from '@/features/account/presentation/account-context';
import { roleDiscs } from '@/features/account/presentation/components/profile-fields';
import { describePlan } from '@/features/subscription/presentation/describe-plan';
import { usePlan } from '@/features/subscription/presentation/subscription-context';

export function AccountRows() {
  const user = useUser();
  const plan = usePlan();
  const role = user.role ?? 'pilot';
  const { icon, iconColor } = roleDiscs[role];
  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc icon={icon} color={iconColor} size="large" />}
        title={user.displayName}
        subtitle={t(`account.roles.${role}`)}
        onPress={() => router.push('/account')}
      />
      {role === 'pilot' && (
        <ListRow
          leading={<IconDisc icon={Sparkles} color={hues.orange} size="large" />}
          title={t('subscription.title')}
          subtitle={describePlan(plan)}
          onPress={() => router.push('/paywall')}
        />
      )}
    </RowGroup>
  );
}
