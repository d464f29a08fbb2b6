import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { pressButton } from './locators.js';

async function readPdfPage(document, pageNumber) {
  const page = await document.getPage(pageNumber);
  const { items } = await page.getTextContent();
  const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
  return {
    size: page.view.slice(2).map(Math.floor),
    text: text.normalize('NFKC').replace(/\s+/g, ' '),
  };
}

/** From the Report screen, shares the report and renders the printed document to a PDF at `path`. */
export async function printReport(page, path) {
  await pressButton(page, 'Generate PDF');
  await pressButton(page, 'Share');
  const html = await page.locator('#report-print-frame').getAttribute('srcdoc');

  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const data = new Uint8Array(await printPage.pdf({ path, preferCSSPageSize: true }));
  const document = await getDocument({ data }).promise;
  return Promise.all(
    Array.from({ length: document.numPages }, (_, index) => readPdfPage(document, index + 1)),
  );
}
