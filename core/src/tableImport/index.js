export { auditTable } from './audit/auditTable.js';
export { buildRows } from './columns/buildRows.js';
export { chooseColumns } from './columns/chooseColumns.js';
export {
  LCF_CONVENTIONS,
  convertPrintedLcf,
  detectLcfConvention,
  suggestLcfConvention,
} from './lcf/conventions.js';
