import { Button, EmptyState, Screen, ScrollArea } from '../../components/index.js';
import { useErrorDialog } from '../../hooks/useErrorDialog.js';
import { useMenu } from '../../hooks/useMenu.js';
import { useRecognition } from '../../hooks/useRecognition.js';
import { useTableReview } from '../../hooks/useTableReview.js';
import { useColumnDialog } from './ColumnChooser.js';
import { PagePhoto } from './PagePhoto.js';
import { RecognitionStatus } from './RecognitionStatus.js';
import { TableReview } from './TableReview.js';

export function TablePhotographScreen({ navigation, form, updateForm }) {
  const review = useTableReview();
  const recognition = useRecognition({ lbp: form.lbp, onPage: review.setPage });
  const askColumnChoice = useColumnDialog();
  const catchErrors = useErrorDialog();
  const showMenu = useMenu();
  const { pages } = review;
  const lastPage = pages.at(-1);

  const addPage = catchErrors('The picture was not opened', (source) =>
    recognition.photographPage(source, pages.length),
  );
  const cameraButton = {
    label: 'Take photo',
    icon: 'camera-outline',
    onPress: () => addPage('camera'),
  };
  const galleryButton = {
    label: 'Choose from gallery',
    icon: 'images-outline',
    onPress: () => addPage('gallery'),
  };

  if (!lastPage) {
    return (
      <Screen title="Photograph table" subtitle={form.name}>
        <ScrollArea>
          <RecognitionStatus
            recognition={recognition}
            alternatives={[{ label: 'Enter rows manually', onPress: navigation.goBack }]}
          />
          {recognition.state.status !== 'working' && (
            <EmptyState
              icon="scan-outline"
              title="One page at a time"
              message="Lay the page flat and fill the picture with it. You check every row before it is saved."
              action={cameraButton}
            >
              <Button {...galleryButton} />
            </EmptyState>
          )}
        </ScrollArea>
      </Screen>
    );
  }

  async function chooseColumns() {
    const columnChoice = await askColumnChoice(lastPage);
    if (columnChoice)
      recognition.recognisePage({
        sourceUri: lastPage.sourceUri,
        pageIndex: pages.length - 1,
        columnChoice,
      });
  }

  function renderPhoto({ row, column, isWide, isEditing }) {
    if (!isWide && !(isEditing && row.box)) return null;
    return (
      <PagePhoto
        photo={(pages[row?.pageIndex] ?? lastPage).photo}
        box={row?.cellBoxes?.[column] ?? row?.box}
        isStrip={!isWide}
      />
    );
  }

  return (
    <Screen title="Check the rows" subtitle={form.name}>
      <TableReview
        form={form}
        updateForm={updateForm}
        review={review}
        status={<RecognitionStatus recognition={recognition} alternatives={[galleryButton]} />}
        renderAside={renderPhoto}
        buttons={[
          lastPage.columns.length > 0 && { label: 'Columns', onPress: chooseColumns },
          {
            label: 'Add next page',
            onPress: () => showMenu('Add next page', [cameraButton, galleryButton]),
          },
        ]}
      />
    </Screen>
  );
}
