import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { Badge } from '@/core/components/badge';
import { t } from '@/core/i18n/translate';

import type { SyncState } from '../../domain/record-repository';

const APPEARANCES = {
  local: { tone: 'neutral', icon: Smartphone },
  uploading: { tone: 'accent', icon: CloudUpload },
  synced: { tone: 'success', icon: CloudCheck },
  failed: { tone: 'danger', icon: CloudAlert },
} as const;

export function SyncBadge({ state }: { readonly state: SyncState }) {
  return <Badge label={t(`sync.states.${state}`)} {...APPEARANCES[state]} />;
}
