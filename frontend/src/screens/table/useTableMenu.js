import { isCompleteRow, reinterpretLcf, writeTableCsv } from '@quartermean/core';
import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../contexts/AppContext.js';
import { useErrorDialog } from '../../hooks/useErrorDialog.js';
import { useMenu } from '../../hooks/useMenu.js';
import { sanitiseFileName } from '../../lib/fileNames.js';
import { getLcfReference } from '../../lib/vesselForm.js';
import { STORED_LCF_CONVENTION, useConventionDialog } from './LcfConfirmation.js';

/** Returns a function that opens the commands on the whole table. */
export function useTableMenu({ id, name, lbp, rows }, replaceTable) {
  const navigation = useNavigation();
  const { files } = useServices();
  const showMenu = useMenu();
  const catchErrors = useErrorDialog();
  const askConvention = useConventionDialog();

  const exportTable = catchErrors('The table was not exported', () =>
    files.shareTextFile({
      fileName: `${sanitiseFileName(`Hydrostatics ${name}`)}.csv`,
      text: writeTableCsv(rows.filter(isCompleteRow)),
      mimeType: 'text/csv',
    }),
  );

  async function correctConvention() {
    const convention = await askConvention({ rows, lbp, convention: STORED_LCF_CONVENTION });
    if (!convention || convention === STORED_LCF_CONVENTION) return;
    replaceTable(
      {
        rows: rows.map((row) => reinterpretLcf(row, convention, lbp)),
        lcfReferenceLbp: getLcfReference(convention, lbp),
      },
      'LCF converted in every row',
    );
  }

  return () =>
    showMenu('Hydrostatic table', [
      {
        label: 'Show curves',
        icon: 'analytics-outline',
        onPress: () => navigation.navigate('Curves', { vesselId: id }),
      },
      { label: 'Export as CSV', icon: 'share-outline', onPress: exportTable },
      {
        label: 'Correct the LCF convention',
        icon: 'swap-horizontal-outline',
        onPress: correctConvention,
      },
      {
        label: 'Delete all rows',
        icon: 'trash-outline',
        onPress: () => replaceTable({ rows: [], lcfReferenceLbp: null }, 'All rows deleted'),
      },
    ]);
}
