import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';

import { BalloonIcon } from '@/core/components/balloon-icon';
import { Button } from '@/core/components/button';
import { ErrorNotice } from '@/core/components/error-notice';
import { ListRow } from '@/core/components/list-row';
import { Notice } from '@/core/components/notice';
import { Screen } from '@/core/components/screen';
import { RowGroup, Section } from '@/core/components/section';
import { useAsyncAction } from '@/core/errors/use-async-action';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { useToast } from '@/core/toast/toast-context';
import { useUser } from '@/features/account/presentation/account-context';

import { countTeamSlots, hasFullAccess, MAX_TEAM_SLOT_COUNT } from '../../../domain/plan';
import { usePlan, useSubscriptionFeature } from '../../subscription-context';
import { PlanHero } from './_plan-hero';

const benefits = [
  { key: 'recording', icon: BalloonIcon, iconColor: hues.blue },
  { key: 'team', icon: Users, iconColor: hues.teal },
  { key: 'exports', icon: Share, iconColor: hues.purple },
] as const;

export function PaywallScreen() {
  const { billing } = useSubscriptionFeature();
  const plan = usePlan();
  const slotCount = countTeamSlots(useUser());
  const { showSuccess } = useToast();
  const { isBusy, error, run } = useAsyncAction();
  const { pro: proPrice, crewAddon: addonPrice } = billing.prices;
  const canBuyPro = plan.status === 'trial' || plan.status === 'trialEnded';
  const hasAllSlots = slotCount === MAX_TEAM_SLOT_COUNT;
  const restore = () =>
    run(() => billing.restore().andTee(() => showSuccess(t('subscription.restored'))));

  return (
    <Screen
      title={t('subscription.title')}
      footer={
        <>
          <ErrorNotice error={error} />
          {plan.status === 'trialAvailable' && (
            <Button
              label={t('subscription.startTrial')}
              isBusy={isBusy}
              onPress={() => run(billing.startTrial)}
            />
          )}
          {canBuyPro && proPrice && (
            <Button
              label={t('subscription.buy', { price: proPrice })}
              isBusy={isBusy}
              onPress={() => run(() => billing.purchase('pro'))}
            />
          )}
          <Button
            label={t('subscription.restore')}
            variant="plain"
            disabled={isBusy}
            onPress={restore}
          />
        </>
      }
    >
      <PlanHero plan={plan} />
      {canBuyPro && !proPrice && (
        <Notice
          title={t('subscription.noStore.title')}
          message={t('subscription.noStore.message')}
        />
      )}
      <Section title={t('subscription.benefits.title')}>
        <RowGroup>
          {benefits.map(({ key, ...disc }) => (
            <ListRow
              key={key}
              {...disc}
              title={t(`subscription.benefits.${key}`)}
              subtitle={t(`subscription.benefits.${key}Detail`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('subscription.addon.title')}>
        <RowGroup>
          <ListRow
            icon={UserPlus}
            iconColor={hues.green}
            title={t('subscription.addon.slots', { count: slotCount })}
            subtitle={
              hasAllSlots
                ? t('subscription.addon.owned')
                : t('subscription.addon.detail', { max: MAX_TEAM_SLOT_COUNT })
            }
          />
        </RowGroup>
        {!hasAllSlots && hasFullAccess(plan) && addonPrice && (
          <Button
            label={t('subscription.addon.buy', { price: addonPrice })}
            variant="secondary"
            disabled={isBusy}
            onPress={() => run(() => billing.purchase('crewAddon'))}
          />
        )}
      </Section>
    </Screen>
  );
}
