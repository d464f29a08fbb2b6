import { useCallback, useState } from 'react';
import { addReviewRows } from '../lib/tableEdits.js';

const EMPTY_REVIEW = { pages: [], rows: [], confirmedConvention: null };

/**
 * Holds rows that are not yet confirmed, in memory only. A page is a result of readTable or of
 * recognition, with whatever the caller needs to read it again.
 */
export function useTableReview() {
  const [review, setReview] = useState(EMPTY_REVIEW);

  const updateRows = useCallback(
    (update) => setReview((current) => ({ ...current, rows: update(current.rows) })),
    [],
  );

  /** Adds `page` at `pageIndex`, replacing the page that was there. */
  function setPage(pageIndex, page) {
    setReview(({ pages, rows }) => ({
      pages: [...pages.slice(0, pageIndex), page],
      rows: addReviewRows(
        rows.filter((row) => row.pageIndex !== pageIndex),
        page.rows,
        pageIndex,
      ),
      confirmedConvention: null,
    }));
  }

  function confirmConvention(confirmedConvention) {
    setReview((current) => ({ ...current, confirmedConvention }));
  }

  return { ...review, updateRows, setPage, confirmConvention };
}
