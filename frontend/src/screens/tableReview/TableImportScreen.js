import { readTable } from '@quartermean/core';
import { Screen, TableTextSource } from '../../components/index.js';
import { useErrorDialog } from '../../hooks/useErrorDialog.js';
import { useTableReview } from '../../hooks/useTableReview.js';
import { useColumnDialog } from './ColumnChooser.js';
import { TableReview } from './TableReview.js';

export function TableImportScreen({ form, updateForm }) {
  const review = useTableReview();
  const askColumnChoice = useColumnDialog();
  const catchErrors = useErrorDialog();
  const [page] = review.pages;

  function loadText(text, columnChoice) {
    review.setPage(0, { ...readTable(text, { lbp: form.lbp, columnChoice }), text });
  }

  async function chooseColumns({ text, columns, columnChoice }) {
    const choice = await askColumnChoice({ columns, columnChoice });
    if (choice) loadText(text, choice);
  }

  async function handleText(text) {
    try {
      loadText(text);
    } catch (error) {
      if (!error.columns) throw error;
      await chooseColumns({ text, columns: error.columns });
    }
  }

  const columnsButton = {
    label: 'Columns',
    onPress: catchErrors('The table was not read', () => chooseColumns(page)),
  };

  return (
    <Screen title={page ? 'Check the rows' : 'Import table'} subtitle={form.name}>
      {page ? (
        <TableReview
          form={form}
          updateForm={updateForm}
          review={review}
          buttons={[columnsButton]}
        />
      ) : (
        <TableTextSource
          description="Copy the hydrostatic table from a spreadsheet, or open it as a file. It needs draft, displacement, TPC, LCF and MTC, in any order; other columns are ignored."
          onText={handleText}
        />
      )}
    </Screen>
  );
}
