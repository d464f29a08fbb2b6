import { Banner, ButtonRow, Footer, Progress, Screen } from '../../components/index.js';
import { useReportPdf } from '../../hooks/useReportPdf.js';
import { ReportScreen } from './ReportScreen.js';
import { ReportView } from './ReportView';

function PdfPreview({ survey }) {
  const { html, fileName, generation, shareReport, printReport } = useReportPdf(survey);
  return (
    <Screen title="Preview" subtitle={fileName}>
      <ReportView html={html} />
      <Footer>
        {generation.status === 'loading' && <Progress message="Generating the PDF…" />}
        {generation.status === 'failed' && (
          <Banner
            tone="error"
            title="The PDF was not generated"
            message={generation.error.message}
            action={{ label: 'Retry', onPress: generation.reload }}
          />
        )}
        {generation.status === 'ready' && (
          <ButtonRow
            buttons={[
              { label: 'Print', icon: 'print-outline', onPress: printReport },
              { label: 'Share', icon: 'share-outline', variant: 'primary', onPress: shareReport },
            ]}
          />
        )}
      </Footer>
    </Screen>
  );
}

/** Browser history can reach this route with an incomplete survey, which has no PDF. */
export function ReportPreviewScreen(props) {
  return props.survey.status === 'complete' ? (
    <PdfPreview survey={props.survey} />
  ) : (
    <ReportScreen {...props} />
  );
}
