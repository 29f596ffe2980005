import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { Asset } from 'expo-asset';

import type { PrintDocument } from '../src/domain/print/document';
import type { FileExchange, Printer } from '../src/services';

async function openPrintDialog({ html }: PrintDocument): Promise<void> {
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    hidden: true,
    srcdoc: html,
  });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

/** The browser's print dialog also saves a PDF, so it stands in for the share sheet. */
export const browserPrinter: Printer = {
  async loadFontBase64() {
    const response = await fetch(Asset.fromModule(BarlowSemiCondensed_600SemiBold).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
  print: openPrintDialog,
  sharePdf: openPrintDialog,
};

export const browserFiles: FileExchange = {
  async shareJson(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),
};
