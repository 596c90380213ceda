import { useStore } from 'zustand';

import { ListRow } from '@/core/components/list-row';
import { Notice } from '@/core/components/notice';
import { Screen } from '@/core/components/screen';
import { RowGroup, Section } from '@/core/components/section';
import { usePlatform } from '@/core/context/platform-context';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';
import { useOfflineFeature } from '@/features/offline/presentation/offline-context';

const sources = [
  { key: 'weather', url: 'https://open-meteo.com' },
  { key: 'reports', url: 'https://aviationweather.gov' },
  { key: 'airspace', url: 'https://www.openaip.net' },
  { key: 'obstacles', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'traffic', url: 'https://www.adsb.lol' },
  { key: 'declination', url: 'https://www.ncei.noaa.gov/products/world-magnetic-model' },
] as const;

export function AttributionsScreen() {
  const { links } = usePlatform();
  const { showFailure } = useToast();
  const state = useStore(useOfflineFeature().tileCatalogStore, (store) => store.state);

  return (
    <Screen title={t('settings.attributions.title')}>
      <Section title={t('settings.attributions.maps')}>
        {state.status === 'loaded' ? (
          <RowGroup>
            {state.catalog.layers.map(({ id, attribution }) => (
              <ListRow key={id} title={t(`map.layers.${id}`)} subtitle={attribution} />
            ))}
            {state.catalog.terrainAttribution && (
              <ListRow
                title={t('settings.attributions.terrain')}
                subtitle={state.catalog.terrainAttribution}
              />
            )}
          </RowGroup>
        ) : (
          <Notice message={t('settings.attributions.mapsUnavailable')} />
        )}
      </Section>
      <Section
        title={t('settings.attributions.data')}
        footnote={t('settings.attributions.footnote')}
      >
        <RowGroup>
          {sources.map(({ key, url }) => (
            <ListRow
              key={key}
              title={t(`settings.attributions.sources.${key}.title`)}
              subtitle={t(`settings.attributions.sources.${key}.credit`)}
              onPress={() => void links.openBrowser(url).orTee(showFailure)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
