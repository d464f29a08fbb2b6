import { expect, it } from 'vitest';
import { BOOKLET_ROWS } from '../../../../test/fixtures/tables/sampleTables.js';
import { HYDRO_COLUMN_NAMES } from '../../table/columns.js';
import { chooseColumns } from './chooseColumns.js';
import { classifyHeader } from './headers.js';

const KEYS = Object.keys(BOOKLET_ROWS[0]).reverse();
const EXPECTED = {
  status: 'chosen',
  columnChoice: Object.fromEntries(HYDRO_COLUMN_NAMES.map((name) => [name, KEYS.indexOf(name)])),
  unresolved: [],
};

function buildColumns(headers = {}, rows = BOOKLET_ROWS) {
  return KEYS.map((key) => ({ header: headers[key] ?? '', values: rows.map((row) => row[key]) }));
}

it.each([
  ['draft', ['DRAUGHT', 'Draft (ext.) m', "Tirant d'eau", 'Осадка']],
  ['displacement', ['DISPL. S.W.', 'Δ(tonne)', 'DISM', 'Displacement at 1.025 t/m3']],
  ['tpc', ['T.P.C.', 'TPcm', 'TCP', 'Immersion', 'q (t/cm)']],
  ['lcf', ['L.C.F.', 'XF [m]', 'MID.F', 'LCA', 'Centre of flotation']],
  ['mtc', ['MCTC', 'MCT 1cm', 'MTcm', 'MTM', 'Moment to trim', 't-m/cm']],
  ['decoy', ['LCB', 'MID.B', 'TKM', 'DWT', 'DISP MLD [m3]', 'MTC+50', 'Moment/deg trim']],
])('recognises the headers of a %s column', (kind, headers) => {
  expect(headers.filter((header) => classifyHeader(header).kind !== kind)).toEqual([]);
});

it('chooses among decoys without any header', () => {
  expect(chooseColumns(buildColumns())).toEqual(EXPECTED);
});

it('prefers extreme to moulded values', () => {
  const headers = {
    draft: 'DRAFT EXT.',
    mouldedDraft: 'DRAFT MLD.',
    displacement: 'DISPT (EXT)',
    mouldedDisplacement: 'DISPT (MLD)',
  };
  expect(chooseColumns(buildColumns(headers))).toEqual(EXPECTED);
});

it('chooses from a short sample with mangled headers and bad cells', () => {
  const rows = BOOKLET_ROWS.slice(20, 50).filter((_, index) => index % 3 === 0);
  const columns = buildColumns({ draft: '0RAFT EXT', tpc: 'IPC', lcf: '1CF', mtc: 'NTC' }, rows);
  columns[KEYS.indexOf('displacement')].values[4] *= 10;
  columns[KEYS.indexOf('tpc')].values[0] = null;
  expect(chooseColumns(columns)).toEqual(EXPECTED);
});

it('reports two differing displacements under equal headers as ambiguous', () => {
  const columns = buildColumns({ displacement: 'Displ. A', mouldedDisplacement: 'Displ. B' });
  expect(chooseColumns(columns)).toMatchObject({
    status: 'ambiguous',
    unresolved: ['displacement'],
  });
});

it('does not take KML for a missing MTC', () => {
  const columns = buildColumns().filter((_, index) => KEYS[index] !== 'mtc');
  expect(chooseColumns(columns)).toEqual({
    status: 'missing',
    columnChoice: null,
    unresolved: ['mtc'],
  });
});

it('rejects a tank table without headers', () => {
  const soundings = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6];
  const columns = [1, 300, 307.5, 0.5].map((factor) => ({
    header: '',
    values: soundings.map((sounding) => sounding * factor),
  }));
  expect(chooseColumns(columns).status).toBe('notHydrostatic');
});
