import { Banner, Button, ButtonRow, Card, Progress } from '../../components/index.js';

function describeFailure(error) {
  if (!error)
    return 'No hydrostatic table was found. Fill the picture with one flat, well-lit page.';
  if (error.kind === 'unavailable')
    return 'The server is busy or cannot be reached. The photograph can be sent again.';
  return error.message;
}

/** `alternatives` are the Button props offered when the camera or recognition is not available. */
export function RecognitionStatus({ recognition, alternatives }) {
  const { status, progress, request, error, notice } = recognition.state;

  if (status === 'working') {
    return (
      <Card>
        <Progress
          message={
            progress < 1
              ? `Sending the photograph… ${Math.round(progress * 100)}%`
              : 'Reading the table…'
          }
        />
        <Button label="Cancel" onPress={recognition.cancelRecognition} />
      </Card>
    );
  }
  if (status === 'failed') {
    const retryButton = {
      label: 'Try this photo again',
      onPress: () => recognition.recognisePage(request),
    };
    return (
      <Banner
        tone="error"
        title="Table not recognised – enter rows manually"
        message={notice ?? describeFailure(error)}
      >
        <ButtonRow buttons={[retryButton, ...alternatives]} />
      </Banner>
    );
  }
  if (status === 'refused') {
    return (
      <Banner
        tone="warning"
        title="The camera is not allowed"
        message="Choose a picture from the gallery, or enter the rows manually."
      >
        <ButtonRow buttons={alternatives} />
      </Banner>
    );
  }
  return null;
}
