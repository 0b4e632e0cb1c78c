/** Bounds a page to about 30 KB of JSON. */
const ROWS_PER_PAGE = 200;

export interface TablePage<Row> {
  /** The last question applied to this page. Applying it again changes nothing. */
  lastQuestionId: string | null;
  rows: Row[];
}

export function createEmptyPage<Row>(): TablePage<Row> {
  return { lastQuestionId: null, rows: [] };
}

interface TableChange<Row, Update> {
  questionId: string;
  /** At most one update per key. */
  updates: readonly Update[];
  getKey: (item: Row | Update) => number;
  applyUpdate: (row: Row | undefined, update: Update) => Row;
}

/**
 * Updates existing rows and appends new ones. Unchanged pages keep their identity, and repeating a
 * change after only its first pages were saved completes it without counting anything twice.
 */
export function updateTable<Row, Update>(
  pages: readonly TablePage<Row>[],
  { questionId, updates, getKey, applyUpdate }: TableChange<Row, Update>,
): TablePage<Row>[] {
  const pendingUpdates = new Map(updates.map((update) => [getKey(update), update]));

  const updatedPages = pages.map((page) => {
    if (pendingUpdates.size === 0) return page;
    const rows = page.rows.map((row) => {
      const key = getKey(row);
      const update = pendingUpdates.get(key);
      if (update === undefined) return row;
      pendingUpdates.delete(key);
      return applyUpdate(row, update);
    });
    const hasChanged = rows.some((row, index) => row !== page.rows[index]);
    const isAlreadyApplied = page.lastQuestionId === questionId;
    return hasChanged && !isAlreadyApplied ? { lastQuestionId: questionId, rows } : page;
  });

  for (const update of pendingUpdates.values()) {
    const lastPage = updatedPages.at(-1);
    const hasSpace = lastPage !== undefined && lastPage.rows.length < ROWS_PER_PAGE;
    const rows = [...(hasSpace ? lastPage.rows : []), applyUpdate(undefined, update)];
    updatedPages[updatedPages.length - (hasSpace ? 1 : 0)] = { lastQuestionId: questionId, rows };
  }
  return updatedPages;
}

export function listRows<Row>(pages: readonly TablePage<Row>[]): Row[] {
  return pages.flatMap((page) => page.rows);
}
