import { createRequiredContext } from '@/core/context/create-required-context';

import type { AnnounceWarning } from './warning-announcer';

export const [WarningsContext, useWarningsFeature] = createRequiredContext<{
  readonly announce: AnnounceWarning;
}>('WarningsContext');
