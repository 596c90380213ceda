import { router } from 'expo-router';
import BookMarked from 'lucide-react-native/icons/book-marked';
import FileUp from 'lucide-react-native/icons/file-up';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';

import { Dialog } from '@/core/components/dialog';
import { IconButton } from '@/core/components/icon-button';
import { ListRow } from '@/core/components/list-row';
import { useDisclosure } from '@/core/components/use-disclosure';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';

const ADD_ACTIONS = [
  {
    path: '/flights/import',
    icon: FileUp,
    iconColor: hues.blue,
    title: t('logbook.import.title'),
    subtitle: t('logbook.add.importHint'),
  },
  {
    path: '/flights/new',
    icon: NotebookPen,
    iconColor: hues.teal,
    title: t('logbook.add.entry'),
    subtitle: t('logbook.add.entryHint'),
  },
  {
    path: '/flights/opening-balance',
    icon: BookMarked,
    iconColor: hues.purple,
    title: t('logbook.openingBalance.title'),
    subtitle: t('logbook.add.balanceHint'),
  },
] as const;

/** Returns an array, so that a RowGroup can put dividers between the rows. */
export function createAddRows(onNavigate?: () => void) {
  return ADD_ACTIONS.map(({ path, ...row }) => (
    <ListRow
      key={path}
      {...row}
      onPress={() => {
        onNavigate?.();
        router.push(path);
      }}
    />
  ));
}

export function AddMenu() {
  const { isOpen, open, close } = useDisclosure();
  return (
    <>
      <IconButton icon={Plus} variant="primary" label={t('logbook.add.title')} onPress={open} />
      {isOpen && (
        <Dialog
          isList
          title={t('logbook.add.title')}
          onClose={close}
          actions={[{ label: t('common.cancel'), variant: 'neutral', onPress: close }]}
        >
          {createAddRows(close)}
        </Dialog>
      )}
    </>
  );
}
