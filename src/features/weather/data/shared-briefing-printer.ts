import type { PlatformServices } from '@/core/platform/platform-services';

import type { BriefingPrinter } from '../domain/briefing-printer';

/** `outputDirectory` is emptied before each briefing. */
export function createSharedBriefingPrinter(
  { files, print, share }: Pick<PlatformServices, 'files' | 'print' | 'share'>,
  outputDirectory: string
): BriefingPrinter {
  return {
    sharePdf(html, fileName) {
      const path = `${outputDirectory}/${fileName}`;
      return files
        .delete(outputDirectory)
        .andThen(() => print.printToPdf(html, path))
        .andThen(() => share.shareFile({ path, mimeType: 'application/pdf' }));
    },
  };
}
