import Gauge from 'lucide-react-native/icons/gauge';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';

import { Button } from '@/core/components/button';
import { ListRow } from '@/core/components/list-row';
import { RowGroup } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';

import { OnboardingLayout } from '../../components/onboarding-layout';

const reasons = [
  { key: 'track', icon: Gauge, iconColor: hues.blue },
  { key: 'warnings', icon: TriangleAlert, iconColor: hues.orange },
  { key: 'privacy', icon: Users, iconColor: hues.teal },
] as const;

/** Says why the position is needed, before the system asks for it. */
export function LocationScreen({ onContinue }: { readonly onContinue: () => void }) {
  return (
    <OnboardingLayout
      title={t('account.location.title')}
      message={t('account.location.message')}
      footer={<Button label={t('common.continue')} onPress={onContinue} />}
    >
      <RowGroup>
        {reasons.map(({ key, ...disc }) => (
          <ListRow
            key={key}
            {...disc}
            title={t(`account.location.${key}`)}
            subtitle={t(`account.location.${key}Detail`)}
          />
        ))}
      </RowGroup>
    </OnboardingLayout>
  );
}
