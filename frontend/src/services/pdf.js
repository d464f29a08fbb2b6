import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { PAGE_MARGIN_POINTS, PAGE_RULE, PAGE_SIZE_POINTS } from '../report/pageLayout.js';

/** Android takes margins from the CSS page rule. iOS takes `margins`, and must not apply both. */
function getPrintOptions(html) {
  // Without textZoom, Android scales the report by the phone's font size and its pages overflow.
  if (Platform.OS !== 'ios') return { html, ...PAGE_SIZE_POINTS, textZoom: 100 };
  const margin = PAGE_MARGIN_POINTS;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return { html: html.replace(PAGE_RULE, ''), ...PAGE_SIZE_POINTS, margins };
}

/** Renders `html` to an A4 PDF named `fileName`. Resolves to the argument of sharePdf and printPdf. */
export async function createPdf({ html, fileName }) {
  const { uri } = await printToFileAsync(getPrintOptions(html));
  const namedFile = new File(Paths.cache, fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  return { fileName, uri: namedFile.uri };
}

export async function sharePdf({ uri, fileName }) {
  await shareAsync(uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: fileName,
  });
}

export async function printPdf({ uri }) {
  try {
    await printAsync({ uri });
  } catch (error) {
    // iOS rejects when the user closes the print dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
