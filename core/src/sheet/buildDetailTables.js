import { DECIMALS, NO_VALUE, formatExactNumber, formatNumber } from '../numbers/formatting.js';
import { PHASES, calculateSurvey } from '../survey/calculateSurvey.js';
import { listSourceRows } from '../survey/hydrostatics.js';
import { HYDRO_COLUMNS } from '../table/columns.js';
import { getColumnDecimals } from '../table/columnDecimals.js';
import { TANK_KINDS } from '../vessel/tanks.js';

function formatSourceRows({ hydrostatics }, decimals) {
  if (!hydrostatics) return [];
  return listSourceRows(hydrostatics).map((row) =>
    Object.keys(HYDRO_COLUMNS).map((column) => {
      const text = formatExactNumber(Math.abs(row[column]), decimals[column]);
      return column === 'lcf' && row.lcf !== 0 ? `${text} ${row.lcf > 0 ? 'fwd' : 'aft'}` : text;
    }),
  );
}

function formatSounding({ mode, value }) {
  if (mode === 'sounding') return formatExactNumber(value, 2);
  return mode === 'volume' ? NO_VALUE : mode;
}

function formatTankRows({ deductibles }, kind) {
  return deductibles
    .flatMap(({ tankContents }) => tankContents ?? [])
    .filter(({ tank }) => tank.kind === kind)
    .map(({ tank, entry, volume, tonnes }) => [
      tank.name,
      formatSounding(entry),
      formatNumber(volume, 3),
      volume === 0 ? NO_VALUE : formatNumber(entry.density, DECIMALS.density),
      formatNumber(tonnes, DECIMALS.tonnes),
    ]);
}

/**
 * Builds the tables that support the sheet: the hydrostatic rows read, and the tanks of each kind.
 * `rowsByPhase` holds the rows of formatted cells of the initial and of the final reading.
 * `hasNameColumn` marks a first column of free text.
 */
export function buildDetailTables(survey) {
  const workings = PHASES.map((phase) => calculateSurvey(survey).workings[phase]);
  const decimals = getColumnDecimals(survey.vesselSnapshot.rows);
  const tables = [
    {
      title: 'Table rows used',
      headers: ['Draft m', 'Displ. t', 'TPC', 'LCF m', 'MTC'],
      hasNameColumn: false,
      rowsByPhase: workings.map((working) => formatSourceRows(working, decimals)),
    },
    ...Object.entries(TANK_KINDS).map(([kind, { label }]) => ({
      title: `${label} tanks`,
      headers: ['Tank', 'Sdg m', 'Volume m³', 't/m³', 'Weight t'],
      hasNameColumn: true,
      rowsByPhase: workings.map((working) => formatTankRows(working, kind)),
    })),
  ];
  return tables.filter(({ rowsByPhase }) => rowsByPhase.some((rows) => rows.length > 0));
}
