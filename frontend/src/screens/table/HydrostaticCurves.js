import {
  HYDRO_COLUMN_NAMES,
  MIN_TABLE_ROWS,
  describeCoverage,
  getCoveredRanges,
} from '@quartermean/core';
import { memo } from 'react';
import { EmptyState, Typography } from '../../components/index.js';
import { CurveChart } from './CurveChart.js';

const CURVE_COLUMNS = HYDRO_COLUMN_NAMES.filter((column) => column !== 'draft');

/** `audit` is the result of useTableAudit. */
export const HydrostaticCurves = memo(function HydrostaticCurves({
  audit: { auditedRows, doubtsByRow },
}) {
  if (auditedRows.length < MIN_TABLE_ROWS) {
    return (
      <EmptyState
        icon="analytics-outline"
        title="No curves yet"
        message="They appear with two complete rows."
      />
    );
  }

  const legend = [
    `The table covers ${describeCoverage(auditedRows)}.`,
    getCoveredRanges(auditedRows).length > 1 && 'Grey bands are missing pages.',
    doubtsByRow.size > 0 && 'Rings mark doubted values.',
  ];
  const findDoubtedRows = (column) =>
    [...doubtsByRow]
      .filter(([, doubts]) => doubts.some((doubt) => doubt.column === column))
      .map(([row]) => row);

  return (
    <>
      <Typography>{legend.filter(Boolean).join(' ')}</Typography>
      {CURVE_COLUMNS.map((column) => (
        <CurveChart
          key={column}
          rows={auditedRows}
          column={column}
          doubtedRows={findDoubtedRows(column)}
        />
      ))}
    </>
  );
});
