import { useEffect } from 'react';

import { navigateBack } from '@/core/components/back-button';
import { UnsavedChangesGuard } from '@/core/forms/unsaved-changes-guard';

interface FormExitProps {
  readonly isDirty: boolean;
  readonly isSaved: boolean;
}

/** Guards unsaved changes, and closes the screen once the guard has seen that they are saved. */
export function FormExit({ isDirty, isSaved }: FormExitProps) {
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);
  return <UnsavedChangesGuard isActive={isDirty && !isSaved} />;
}
