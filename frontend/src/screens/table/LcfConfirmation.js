import {
  LCF_CONVENTIONS,
  convertPrintedLcf,
  describeLcf,
  formatExactNumber,
  suggestConventionOfRows,
} from '@quartermean/core';
import { View } from 'react-native';
import { Button, Checkbox, RadioList } from '../../components/index.js';
import { useStores } from '../../contexts/AppContext.js';
import { commonStyles } from '../../theme.js';

export const STORED_LCF_CONVENTION = 'midships+fwd';

export const LCF_CONVENTION_LABELS = {
  'midships+fwd': 'From amidships, plus is forward',
  'midships+aft': 'From amidships, minus is forward',
  fromAP: 'From the aft perpendicular',
  suffix: 'With letters: F is plus, A is minus',
};

function describeExample(rows, convention, lbp) {
  const row = rows.find(({ draft, lcf }) => draft !== null && lcf) ?? rows[0];
  const lcf = convertPrintedLcf(row.lcf ?? 0, convention, lbp);
  if (lcf === null) return 'Enter the vessel’s LBP first';
  return `At ${formatExactNumber(row.draft, 2)} m the LCF is ${describeLcf(lcf)}`;
}

function isConventionUsable(convention, lbp) {
  return convention !== 'fromAP' || lbp !== null;
}

/** Returns a function that asks how the LCF of `rows` is printed. It resolves to null on cancel. */
export function useConventionDialog() {
  const { dialogs } = useStores();
  return function askConvention({ rows, lbp, convention }) {
    const suggestion = suggestConventionOfRows(rows, lbp);
    const options = LCF_CONVENTIONS.map((value) => ({
      value,
      title: `${LCF_CONVENTION_LABELS[value]}${value === suggestion ? ' (suggested)' : ''}`,
      detail: describeExample(rows, value, lbp),
      disabled: !isConventionUsable(value, lbp),
    }));
    return dialogs.showDialog({
      title: 'What do these LCF figures mean?',
      message:
        'Look at the booklet’s note on signs. A wrong choice moves the cargo by hundreds of tonnes.',
      content: (
        <RadioList
          label="LCF convention"
          options={options}
          value={convention}
          onChange={dialogs.closeDialog}
        />
      ),
    });
  };
}

/** Shows `convention` by example. `onConfirm` receives the confirmed convention, or null. */
export function LcfConfirmation({ rows, lbp, convention, isConfirmed, onConfirm }) {
  const askConvention = useConventionDialog();
  const suggestion = suggestConventionOfRows(rows, lbp);
  const signedConvention = convention === 'suffix' ? STORED_LCF_CONVENTION : convention;
  const isSuspect = suggestion !== null && suggestion !== signedConvention;

  function changeConvention() {
    askConvention({ rows, lbp, convention }).then((choice) => choice && onConfirm(choice));
  }

  return (
    <View style={commonStyles.row}>
      <Checkbox
        title={describeExample(rows, convention, lbp)}
        detail={
          isSuspect
            ? `The figures suggest: ${LCF_CONVENTION_LABELS[suggestion].toLowerCase()}`
            : 'Tick if the booklet agrees'
        }
        detailTone={isSuspect ? 'warning' : undefined}
        disabled={!isConventionUsable(convention, lbp)}
        value={isConfirmed}
        onChange={(isChecked) => onConfirm(isChecked ? convention : null)}
        style={commonStyles.fill}
      />
      <Button
        label="Change"
        aria-label="Change LCF convention"
        variant="link"
        onPress={changeConvention}
      />
    </View>
  );
}
