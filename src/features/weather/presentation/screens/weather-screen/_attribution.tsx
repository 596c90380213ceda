import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Column } from '@/core/components/layout';
import { usePlatform } from '@/core/context/platform-context';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';

/** The data licence asks for this link wherever the forecast is shown. */
const ATTRIBUTION_URL = 'https://open-meteo.com/';

export function Attribution() {
  const { links } = usePlatform();
  const { showFailure } = useToast();
  return (
    <Column>
      <Button
        variant="plain"
        label={t('weather.attribution')}
        onPress={() => void links.openBrowser(ATTRIBUTION_URL).orTee(showFailure)}
      />
      <AppText variant="footnote" color="secondary" align="center">
        {`${t('weather.licence')}\n${t('weather.responsibility')}`}
      </AppText>
    </Column>
  );
}
