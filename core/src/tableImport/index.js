export { auditTable } from './audit/auditTable.js';
export { buildRows } from './columns/buildRows.js';
export { chooseColumns } from './columns/chooseColumns.js';
export { findImplausibleColumns } from './columns/plausibility.js';
export {
  LCF_CONVENTIONS,
  convertPrintedLcf,
  detectLcfConvention,
  suggestLcfConvention,
} from './lcf/conventions.js';
export { readTable } from './readTable.js';
export { auditTankTable } from './tank/auditTankTable.js';
export { createCalibration } from './tank/createCalibration.js';
export { readTankTable } from './tank/readTankTable.js';
export { writeTableCsv } from './writeTableCsv.js';
