import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PrintDocument } from '../domain/print/document';
import type { Printer } from '../services';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

/** Printing goes through a PDF, because Android's HTML print dialog ignores the page size. */
async function renderPdf({ html, widthPt, heightPt, fileName }: PrintDocument): Promise<string> {
  // Without `textZoom`, Android applies the system text size to the page.
  const { uri } = await printToFileAsync({ html, width: widthPt, height: heightPt, textZoom: 100 });
  const namedFile = new File(Paths.cache, fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  return namedFile.uri;
}

export const printer: Printer = {
  async loadFontBase64() {
    const asset = await Asset.fromModule(BarlowSemiCondensed_600SemiBold).downloadAsync();
    return new File(asset.localUri ?? asset.uri).base64();
  },
  async print(document) {
    const uri = await renderPdf(document);
    try {
      await printAsync({ uri });
    } catch (error) {
      if ((error as { code?: string }).code !== PRINT_CANCELLED_CODE) throw error;
    }
  },
  async sharePdf(document) {
    await shareAsync(await renderPdf(document), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },
};
