import Papa from 'papaparse';
import { HYDRO_COLUMN_NAMES } from '../table/columns.js';

/** ASCII only, because spreadsheets guess the encoding of a CSV file. */
const HEADERS = {
  draft: 'Draft (m)',
  displacement: 'Displacement (t)',
  tpc: 'TPC (t/cm)',
  lcf: 'LCF (m from amidships + forward)',
  mtc: 'MTC (t-m/cm)',
};

/** Writes HydroRows as CSV that readTable reads back exactly. A null cell is left empty. */
export function writeTableCsv(rows) {
  const records = [HEADERS, ...rows].map((row) => HYDRO_COLUMN_NAMES.map((name) => row[name]));
  return `${Papa.unparse(records)}\r\n`;
}
