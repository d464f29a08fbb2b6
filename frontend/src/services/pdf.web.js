const FRAME_ID = 'report-print-frame';

/** A browser writes the PDF from its print dialog, so nothing is rendered until printPdf. */
export async function createPdf({ html, fileName }) {
  return { html, fileName };
}

export async function printPdf({ html, fileName }) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });

  // Chromium takes the default file name from the top document's title, Firefox from the frame's.
  const pageTitle = document.title;
  document.title = fileName.replace(/\.pdf$/, '');
  frame.contentDocument.title = document.title;
  frame.contentWindow.addEventListener('afterprint', () => (document.title = pageTitle));
  frame.contentWindow.print();
}

export const sharePdf = printPdf;
