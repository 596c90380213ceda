import { okAsync } from 'neverthrow';

import type { DocumentPickerService } from '@/core/platform/document-picker';
import type { FileService } from '@/core/platform/files';
import type { PrintService } from '@/core/platform/print';
import type { ShareService } from '@/core/platform/share';

import type { DeviceOutputs } from './device-outputs';

const PDF_MIME_TYPE = 'application/pdf';

/** Saves the HTML itself in place of the PDF, so that a test can render it with a browser. */
export function createFakePrint(files: FileService, outputs: DeviceOutputs): PrintService {
  return {
    printToPdf: (html, path) =>
      files.writeBytes(path, new TextEncoder().encode(html)).map(() => {
        outputs.printedDocuments.push({ path, html });
      }),
  };
}

export function createFakeShare(files: FileService, outputs: DeviceOutputs): ShareService {
  return {
    shareFile: ({ path, mimeType }) =>
      files.readBytes(path).map((bytes) => {
        outputs.sharedFiles.push({
          name: path.slice(path.lastIndexOf('/') + 1),
          mimeType,
          base64: Buffer.from(bytes).toString('base64'),
          html: mimeType === PDF_MIME_TYPE ? new TextDecoder().decode(bytes) : null,
        });
      }),
    shareText: (text) => {
      outputs.sharedTexts.push(text);
      return okAsync();
    },
  };
}

export interface FakeDocument {
  readonly name: string;
  readonly bytes: Uint8Array;
}

export interface FakeDocumentPicker extends DocumentPickerService {
  /** Sets the result of the next pick. Without one, the picker is cancelled. */
  setNextDocuments(documents: readonly FakeDocument[]): void;
  hasNextDocuments(): boolean;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  let nextDocuments: readonly FakeDocument[] | null = null;
  return {
    setNextDocuments: (documents) => {
      nextDocuments = documents;
    },
    hasNextDocuments: () => nextDocuments !== null,
    pickDocuments: () => {
      const documents = nextDocuments ?? [];
      nextDocuments = null;
      return okAsync(
        documents.map(({ name, bytes }) => ({
          name,
          sizeBytes: bytes.length,
          readBytes: () => okAsync(bytes),
        }))
      );
    },
  };
}
