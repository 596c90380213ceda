import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { DocumentPickerService } from '../document-picker';
import type { PrintService } from '../print';
import type { ShareService } from '../share';
import { getDocumentFile, moveToDocuments } from './expo-files';
import { callNative } from './native-call';

/** In points. iOS ignores the margins of a CSS `@page` rule, and Android ignores these. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };

export function createExpoDocumentPicker(): DocumentPickerService {
  return {
    pickDocuments: () =>
      callNative('storage', 'picking documents', () =>
        getDocumentAsync({ multiple: true, copyToCacheDirectory: true })
      ).map(({ assets }) =>
        (assets ?? []).map(({ name, size, uri }) => ({
          name,
          sizeBytes: size ?? new File(uri).size,
          readBytes: () =>
            callNative('storage', `reading document ${name}`, () => new File(uri).bytes()),
        }))
      ),
  };
}

export function createExpoPrint(): PrintService {
  return {
    printToPdf: (html, path) =>
      callNative('storage', `printing to path ${path}`, async () => {
        const { uri } = await printToFileAsync({ html, ...A4_PAGE });
        moveToDocuments(new File(uri), path);
      }),
  };
}

export function createExpoShare(): ShareService {
  return {
    shareFile: ({ path, mimeType, title }) =>
      callNative('unexpected', `sharing path ${path}`, () =>
        shareAsync(getDocumentFile(path).uri, { mimeType, dialogTitle: title })
      ),
    shareText: (message) =>
      callNative('unexpected', 'sharing text', async () => {
        await Share.share({ message });
      }),
  };
}
