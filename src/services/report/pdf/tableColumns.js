/** The tables of the left and the right column. The last of several is the long one, and stands alone. */
export const tableColumns = (tables) =>
  tables.length > 1 ? [tables.slice(0, -1), tables.slice(-1)] : [tables, []];
