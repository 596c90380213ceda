import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { ChipGroup } from '@/core/components/chip-group';
import { IconDisc } from '@/core/components/icon-disc';
import { Column, Row } from '@/core/components/layout';
import { Screen } from '@/core/components/screen';
import { Card, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { settingsSchema } from '@/features/settings/domain/settings';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { listLimitingRequirements, type Recency } from '../../../domain/recency/evaluate-recency';
import { ReadFailure } from '../../components/read-failure';
import { describeRecency, useRecency } from '../../use-recency';
import { RegulationSection } from './_regulation-section';

export function RecencyScreen() {
  const [rule, setRule] = useSetting('recencyRule');
  const recency = useRecency();
  return (
    <Screen title={t('logbook.recency.title')}>
      <ChipGroup
        label={t('logbook.recency.rule')}
        options={settingsSchema.shape.recencyRule.options.map((value) => ({
          value,
          label: t(`logbook.recency.rules.${value}`),
        }))}
        value={rule}
        onChange={setRule}
      />
      {recency.isOk() ? (
        <>
          <Verdict recency={recency.value} />
          {recency.value.regulations.map((regulation) => (
            <RegulationSection key={regulation.id} regulation={regulation} />
          ))}
        </>
      ) : (
        <ReadFailure error={recency.error} />
      )}
      <Section footnote={t('logbook.recency.disclaimer')}>
        <Button
          variant="secondary"
          icon={NotebookPen}
          label={t('logbook.recency.addEntry')}
          onPress={() => router.push('/flights/new')}
        />
      </Section>
    </Screen>
  );
}

function Verdict({ recency }: { readonly recency: Recency }) {
  const { isCurrent } = recency;
  const requirements = listLimitingRequirements(recency)
    .map(({ requirement }) => t(`logbook.recency.requirements.${requirement.id}`))
    .join('; ');
  return (
    <Card>
      <Row gap="md">
        <IconDisc
          size="large"
          icon={isCurrent ? ShieldCheck : ShieldAlert}
          color={isCurrent ? hues.green : hues.orange}
        />
        <Column grow gap="xxs">
          <AppText role="heading" variant="headline">
            {describeRecency(recency)}
          </AppText>
          <AppText variant="detail" color="secondary">
            {t(`logbook.recency.${isCurrent ? 'firstToExpire' : 'missing'}`, { requirements })}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
