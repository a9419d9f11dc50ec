import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

async function printOnPhone({ html }) {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects with this code when the user cancels the print dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

const phoneService = {
  printHtml: printOnPhone,
  async shareHtml({ html, title, pageWidth }) {
    const { uri } = await printToFileAsync({ html, width: pageWidth });
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
  },
  async saveFile({ fileName, mimeType, base64 }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};

// On the web expo-print ignores `html` and prints the whole page, so the document gets a frame of its own.
async function printInFrame({ html }) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.onafterprint = () => frame.remove();
  frame.contentWindow.print();
}

const browserService = {
  printHtml: printInFrame,
  shareHtml: printInFrame,
  async saveFile({ fileName, mimeType, base64 }) {
    const blob = await (await fetch(`data:${mimeType};base64,${base64}`)).blob();
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};

/** `printHtml({ html })`, `shareHtml({ html, title, pageWidth })` as a PDF, and `saveFile({ fileName, mimeType, base64 })`. */
export function createDocumentService() {
  return Platform.OS === 'web' ? browserService : phoneService;
}
