/** A4. expo-print defaults to US Letter. */
export const PAGE_SIZE_POINTS = { width: 595, height: 842 };
export const PAGE_MARGIN_POINTS = 36;
export const PAGE_RULE = `@page { size: A4; margin: ${PAGE_MARGIN_POINTS}pt; }`;

/**
 * The printable area in CSS pixels. WebKit prints at 1.25 pixels per point and Chromium at 1.33,
 * so content that fits the first fits both.
 */
export const CONTENT_SIZE = {
  width: (PAGE_SIZE_POINTS.width - 2 * PAGE_MARGIN_POINTS) * 1.25,
  height: (PAGE_SIZE_POINTS.height - 2 * PAGE_MARGIN_POINTS) * 1.25,
};

/** Sizes in CSS pixels that both the style sheet and the pagination use. */
export const METRICS = {
  fontSize: 11,
  smallFontSize: 10,
  lineHeight: 14,
  rowPadding: 3,
  headingHeight: 28,
  pageHeaderPadding: 12,
  valueColumnWidth: 160,
  signatureAreaHeight: 104,
};

/** Width of the on-screen preview in CSS pixels: one sheet and its surround. */
export const PREVIEW_WIDTH = 826;
