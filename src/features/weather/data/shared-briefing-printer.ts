import { sharePdf } from '@/core/documents/share-pdf';
import { t } from '@/core/i18n/translate';
import type { PlatformServices } from '@/core/platform/platform-services';

import type { BriefingPrinter } from '../domain/briefing-printer';

/** `outputDirectory` is emptied before each briefing. */
export function createSharedBriefingPrinter(
  platform: Pick<PlatformServices, 'files' | 'print' | 'share'>,
  outputDirectory: string
): BriefingPrinter {
  return {
    sharePdf(html, fileName) {
      const path = `${outputDirectory}/${fileName}`;
      return platform.files
        .delete(outputDirectory)
        .andThen(() => sharePdf(platform, { html, path, title: t('weather.briefing.title') }));
    },
  };
}
