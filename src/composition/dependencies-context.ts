import { createRequiredContext } from '@/core/context/create-required-context';

import type { Dependencies } from './create-dependencies';

export const [DependenciesContext, useDependencies] =
  createRequiredContext<Dependencies>('DependenciesContext');
