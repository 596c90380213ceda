import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Button } from '@/core/components/button';
import { ErrorNotice } from '@/core/components/error-notice';
import { Row } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { RowGroup } from '@/core/components/section';
import { useAsyncAction } from '@/core/errors/use-async-action';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';

import { useSession } from '../../account-context';
import { OnboardingLayout } from '../../components/onboarding-layout';
import { useLegalPage } from '../../use-legal-page';

const statements = [
  { key: 'responsibility', icon: ShieldCheck, iconColor: hues.blue },
  { key: 'data', icon: Eye, iconColor: hues.orange },
  { key: 'estimates', icon: BookOpen, iconColor: hues.teal },
] as const;

export function DisclaimerScreen() {
  const acceptDisclaimer = useSession((session) => session.acceptDisclaimer);
  const openLegalPage = useLegalPage();
  const { isBusy, error, run } = useAsyncAction();

  return (
    <OnboardingLayout
      title={t('account.disclaimer.title')}
      message={t('account.disclaimer.message')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('account.disclaimer.accept')}
            isBusy={isBusy}
            onPress={() => run(acceptDisclaimer)}
          />
          <Row justify="space-evenly" wrap>
            <Button
              label={t('account.disclaimer.readDisclaimer')}
              variant="plain"
              onPress={() => openLegalPage('disclaimer')}
            />
            <Button
              label={t('account.disclaimer.readTerms')}
              variant="plain"
              onPress={() => openLegalPage('terms')}
            />
          </Row>
        </>
      }
    >
      <RowGroup>
        {statements.map(({ key, ...disc }) => (
          <ListRow
            key={key}
            {...disc}
            title={t(`account.disclaimer.${key}`)}
            subtitle={t(`account.disclaimer.${key}Detail`)}
          />
        ))}
      </RowGroup>
    </OnboardingLayout>
  );
}
