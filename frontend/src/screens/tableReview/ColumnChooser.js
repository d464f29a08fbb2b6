import { HYDRO_COLUMNS, HYDRO_COLUMN_NAMES } from '@quartermean/core';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { Button, Card, ListItem, RadioList } from '../../components/index.js';
import { useStores } from '../../contexts/AppContext.js';

function ColumnChooser({ columns, initialChoice, onDone }) {
  const [choice, setChoice] = useState(initialChoice ?? {});
  const [openName, setOpenName] = useState(null);
  const options = columns.map(({ header, samples }, index) => ({
    value: index,
    title: header || `Column ${index + 1}`,
    detail: samples.join('  ·  '),
  }));
  const chosenIndexes = new Set(
    HYDRO_COLUMN_NAMES.map((name) => choice[name]).filter(Number.isInteger),
  );

  function chooseColumn(index) {
    setChoice({ ...choice, [openName]: index });
    setOpenName(null);
  }

  if (openName) {
    const { label } = HYDRO_COLUMNS[openName];
    return (
      <Card title={`Which is ${label}?`}>
        <RadioList
          label={label}
          options={options}
          value={choice[openName]}
          onChange={chooseColumn}
        />
      </Card>
    );
  }

  return (
    <>
      {HYDRO_COLUMN_NAMES.map((name) => {
        const option = options[choice[name]];
        return (
          <ListItem
            key={name}
            title={`${HYDRO_COLUMNS[name].label}: ${option?.title ?? 'not chosen'}`}
            detail={option?.detail}
            onPress={() => setOpenName(name)}
          />
        );
      })}
      <Button
        label="Use these columns"
        variant="primary"
        disabled={chosenIndexes.size < HYDRO_COLUMN_NAMES.length || isEqual(choice, initialChoice)}
        onPress={() => onDone(choice)}
      />
    </>
  );
}

/** Returns a function that asks for a column choice. It resolves to null on cancel. */
export function useColumnDialog() {
  const { dialogs } = useStores();
  return function askColumnChoice({ columns, columnChoice }) {
    return dialogs.showDialog({
      title: 'Choose five different columns',
      message:
        'Take the extreme draft and the salt-water displacement. The rows are read again, without your edits.',
      content: (
        <ColumnChooser
          columns={columns}
          initialChoice={columnChoice}
          onDone={dialogs.closeDialog}
        />
      ),
    });
  };
}
