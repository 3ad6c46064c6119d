export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 20 * MEGABYTE;
export const MAX_CLIENT_COUNT = 20_000;
/** Bounds memory before the clients are counted. Leaves room for titles, totals and repeats. */
export const MAX_ROW_COUNT = 2 * MAX_CLIENT_COUNT;
/** The XML of 20,000 rows with 40 columns is about 35 MB. */
export const MAX_WORKBOOK_XML_BYTES = 80 * MEGABYTE;
