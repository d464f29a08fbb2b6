import { useCallback, useMemo } from 'react';
import { useServices } from '../contexts/AppContext.js';
import { getSurveyFileName } from '../lib/fileNames.js';
import { buildReportHtml } from '../report/buildReportHtml.js';
import { useAsyncResult } from './useAsyncResult.js';
import { useErrorDialog } from './useErrorDialog.js';

/** Generates the PDF of a complete survey. `generation` is the state from useAsyncResult. */
export function useReportPdf(survey) {
  const { pdf } = useServices();
  const catchErrors = useErrorDialog();
  const html = useMemo(() => buildReportHtml(survey), [survey]);
  const fileName = getSurveyFileName(survey, 'pdf');
  const generation = useAsyncResult(
    useCallback(() => pdf.createPdf({ html, fileName }), [pdf, html, fileName]),
  );

  return {
    html,
    fileName,
    generation,
    shareReport: catchErrors('The PDF was not shared', () => pdf.sharePdf(generation.value)),
    printReport: catchErrors('The PDF was not printed', () => pdf.printPdf(generation.value)),
  };
}
