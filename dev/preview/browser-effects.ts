import { ResultAsync } from 'neverthrow';

import { createToneWav } from '@/core/platform/alarm-tones';
import type { PlatformServices } from '@/core/platform/platform-services';

import type { RecordedSharedFile } from '../fakes/device-outputs';
import type { FakeDocument } from '../fakes/fake-documents';
import type { FakePlatform } from '../fakes/fake-platform';

function downloadFile({ name, mimeType, base64, html }: RecordedSharedFile): void {
  const link = document.createElement('a');
  link.href = `data:${html === null ? mimeType : 'text/html;charset=utf-8'};base64,${base64}`;
  link.download = html === null ? name : `${name}.html`;
  link.click();
}

async function chooseDocuments(): Promise<FakeDocument[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    }))
  );
}

/** Opens the browser's file dialog, unless a test has already set the picked files. */
export function createBrowserDocumentPicker({
  documentPicker,
}: FakePlatform): PlatformServices['documentPicker'] {
  return {
    pickDocuments: () =>
      documentPicker.hasNextDocuments()
        ? documentPicker.pickDocuments()
        : ResultAsync.fromSafePromise(chooseDocuments()).andThen((documents) => {
            documentPicker.setNextDocuments(documents);
            return documentPicker.pickDocuments();
          }),
  };
}

/** Adds what a person expects to see and hear to the fakes, which only record their calls. */
export function createInteractiveServices(fake: FakePlatform): Partial<PlatformServices> {
  return {
    share: {
      shareFile: (file) =>
        fake.share
          .shareFile(file)
          .map(() => fake.outputs.sharedFiles.slice(-1).forEach(downloadFile)),
      shareText: (text) =>
        fake.share.shareText(text).andTee(() => navigator.clipboard.writeText(text)),
    },
    clipboard: {
      ...fake.clipboard,
      writeText: (text) =>
        fake.clipboard.writeText(text).andTee(() => navigator.clipboard.writeText(text)),
    },
    links: {
      ...fake.links,
      openBrowser: (url) => fake.links.openBrowser(url).andTee(() => window.open(url, '_blank')),
    },
    speech: {
      speak: (text) => {
        fake.speech.speak(text);
        speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: 'en' }));
      },
      stop: () => speechSynthesis.cancel(),
    },
    alarmSound: {
      ...fake.alarmSound,
      play: (tone) => {
        const base64 = Buffer.from(createToneWav(tone)).toString('base64');
        return fake.alarmSound
          .play(tone)
          .andTee(() => new Audio(`data:audio/wav;base64,${base64}`).play());
      },
    },
  };
}
