import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Navigation from 'lucide-react-native/icons/navigation';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { AppText } from '@/core/components/app-text';
import { ListRow } from '@/core/components/list-row';
import { Screen } from '@/core/components/screen';
import { RowGroup, Section } from '@/core/components/section';
import { usePlatform } from '@/core/context/platform-context';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { useUser } from '@/features/account/presentation/account-context';
import { SessionExpiredNotice } from '@/features/account/presentation/components/session-expired-notice';
import { useLegalPage } from '@/features/account/presentation/use-legal-page';

import { useFormatter } from '../../settings-context';
import { AccountRows } from './_account-rows';
import { DisplaySection } from './_display-section';
import { WarningsSection } from './_warnings-section';

export function SettingsScreen() {
  const { appVersion } = usePlatform();
  const isPilot = useUser().role === 'pilot';
  const format = useFormatter();
  const openLegalPage = useLegalPage();
  const unitSummary = [
    format.getSymbol('altitude'),
    format.getSymbol('speed'),
    format.bearing(null).unit,
  ].join(' · ');

  return (
    <Screen isTab title={t('common.tabs.settings')}>
      <SessionExpiredNotice />
      <AccountRows />
      <Section title={t('settings.sections.flying')}>
        <RowGroup>
          <ListRow
            icon={Ruler}
            iconColor={hues.teal}
            title={t('settings.units.title')}
            value={unitSummary}
            onPress={() => router.push('/preferences/units')}
          />
          {isPilot && (
            <ListRow
              icon={LayoutGrid}
              title={t('settings.fields.title')}
              onPress={() => router.push('/preferences/fields')}
            />
          )}
          {isPilot && (
            <ListRow
              icon={Navigation}
              iconColor={hues.purple}
              title={t('settings.map.title')}
              onPress={() => router.push('/preferences/map')}
            />
          )}
          <ListRow
            icon={CloudDownload}
            iconColor={hues.green}
            title={t('settings.offlineMaps')}
            onPress={() => router.push('/offline-regions')}
          />
          {isPilot && (
            <ListRow
              icon={PawPrint}
              iconColor={hues.pink}
              title={t('settings.sensitiveAreas')}
              onPress={() => router.push('/sensitive-areas')}
            />
          )}
        </RowGroup>
      </Section>
      <DisplaySection />
      {isPilot && <WarningsSection />}
      <Section title={t('settings.sections.about')}>
        <RowGroup>
          <ListRow
            icon={ShieldCheck}
            iconColor={hues.slate}
            title={t('settings.disclaimer')}
            onPress={() => openLegalPage('disclaimer')}
          />
          <ListRow
            icon={FileText}
            iconColor={hues.slate}
            title={t('settings.terms')}
            onPress={() => openLegalPage('terms')}
          />
          <ListRow
            icon={Database}
            iconColor={hues.slate}
            title={t('settings.attributions.title')}
            onPress={() => router.push('/preferences/attributions')}
          />
        </RowGroup>
      </Section>
      <AppText variant="footnote" color="secondary" align="center">
        {t('settings.version', { version: appVersion })}
      </AppText>
    </Screen>
  );
}
