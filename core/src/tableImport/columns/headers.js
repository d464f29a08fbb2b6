/** The first matching pattern gives the kind, so "Displacement volume" is a decoy. */
const KIND_PATTERNS = [
  ['decoy', /dead ?w|\bdwt?\b|\bd\/w|дедвейт|sounding|ullage|\bdm ?\/? ?dz|diff|\bdeg|°|\bkn/],
  ['decoy', /\b(mtc|mctc?) ?[+-] ?(50|0,?5)|\bair\b|freeboard/],
  ['mtc', /\bm(ct|tc|ctc|tm|ctm|t ?1|ct ?1|t ?cm|ct ?cm|om)|\bm1 ?cm|\betm|\bmtu|\bmu\b|момент/],
  ['tpc', /\bt(pc|cp|p ?1 ?cm|pm)|immers|\btcm\b/],
  ['lcf', /\b[l1i]c[fa]|\bxc?f\b|\bmid ?f\b|[⊗φ] ?f\b|flo[a]?t+a|\bcof\b/],
  ['mtc', /\b(m?t|tonnes?|tons?)[ *·×x-]?m ?\/ ?cm|т[ *·]?м ?\/ ?см/],
  ['tpc', /\b(m?t|tonnes?|tons?) ?(\/|per) ?(cm|centi)|т ?\/ ?см/],
  ['decoy', /\bvol|\bdisv\b|∇|объ[её]м|(^|[^/])\bm\^?3/],
  ['displacement', /\bd[i1l]sp|\bdsp|\bdism\b|[δ∆△]|\bd[eé]s?pla[cz]|desloc|disloc|deplas|verdr/],
  ['displacement', /водоизм|排水量/],
  ['draft', /dra[fu]|tirant|calado|tiefgang|diepgang|pescaggio|осадка|吃水|喫水/],
  ['decoy', /\b([lvt]c[bg]|tcf|[tl]?[kb]m ?[tl]?|k[bg]|[xz]c?[bcm]|mid ?b|c[bmpw]|cwp|wpa|wsa)\b/],
  ['decoy', /\b(awp?|trim|heel|id|no|nr|index|row|page)\b|^#$|area|coef|buoy|metac|wetted|density/],
];

const DRAFT_SYMBOL = /^(t|tm|tkc?|d)( (ext|mld|m|cm|mm))*$/;
const PREFERRED = /ext|\bs ?w\b|salt|\bsea|total|full|\bbok\b|bottom|\busk\b|^tk\b|\b1,?025/;
const AVOIDED = /m[l1i]d|mou?ld|\bf ?w\b|fresh|\b1,?000\b|\b(fwd|aft|ap|fp)\b/;
const IMPERIAL =
  /\b(ft|feet|foot|inch|inches|tpi|mti|mt1 ?in|lt|ltons?|l tons?|long ?tons?)\b|\/ ?in\b/;

/** @example normaliseHeader('L.C.F._[m]') // 'lcf m' */
export function normaliseHeader(header) {
  return header
    .toLowerCase()
    .replace(/([a-z]{2})\./g, '$1 ')
    .replace(/\./g, '')
    .replace(/³/g, '3')
    .replace(/[\s_()[\]{}]+/g, ' ')
    .trim();
}

/**
 * Classifies a column by its header text.
 *
 * @returns {{ kind: string|null, isDraftSymbol: boolean, isImperial: boolean, preference: number }}
 *   `kind` is a HydroRow key, 'decoy' for another known quantity, or null. "T" and "D" only set
 *   `isDraftSymbol`, because they also stand for tonnes and displacement. `preference` is 1 for
 *   extreme and salt-water values, and -1 for moulded and fresh-water values.
 */
export function classifyHeader(header) {
  const text = normaliseHeader(header);
  return {
    kind: KIND_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null,
    isDraftSymbol: DRAFT_SYMBOL.test(text),
    isImperial: IMPERIAL.test(text),
    preference: Number(PREFERRED.test(text)) - Number(AVOIDED.test(text)),
  };
}

export function isLcbHeader(header) {
  return /\b(lcb|x[bc]|mid ?b)\b|buoy/.test(normaliseHeader(header));
}
