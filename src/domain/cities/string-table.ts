/** Precedes and follows every row, so that `indexOf` can anchor a pattern at the start of any row. */
export const ROW_DELIMITER = ';';
export const FIELD_DELIMITER = '|';
const OFFSET_RADIX = 36;
const RESERVED_OR_NON_ASCII_TEXT = /[;|%\u0080-\uffff]+/g;

/** Percent-encodes delimiters and non-ASCII text. An ASCII table parses faster and takes half the memory. */
export function encodeText(text: string): string {
  return text.replace(RESERVED_OR_NON_ASCII_TEXT, encodeURIComponent);
}

export function decodeText(field: string): string {
  return field.includes('%') ? decodeURIComponent(field) : field;
}

export function encodeOffset(offset: number): string {
  return offset.toString(OFFSET_RADIX);
}

export function decodeOffset(field: string): number {
  return parseInt(field, OFFSET_RADIX);
}

export function readRow(table: string, offset: number): string[] {
  return table.slice(offset, table.indexOf(ROW_DELIMITER, offset)).split(FIELD_DELIMITER);
}

/** Lazily yields the offset of each row of `table` that starts with `prefix`. */
export function* findRowOffsets(table: string, prefix: string): Generator<number> {
  const pattern = ROW_DELIMITER + prefix;
  for (let index = table.indexOf(pattern); index !== -1; index = table.indexOf(pattern, index + 1)) {
    yield index + ROW_DELIMITER.length;
  }
}

/** The offsets of the rows from `startOffset` up to, but excluding, `endOffset`. */
export function listRowOffsets(table: string, startOffset: number, endOffset: number): number[] {
  const offsets: number[] = [];
  let offset = startOffset;
  while (offset < endOffset) {
    offsets.push(offset);
    offset = table.indexOf(ROW_DELIMITER, offset) + ROW_DELIMITER.length;
  }
  return offsets;
}
