import { encodeText, FIELD_DELIMITER, ROW_DELIMITER } from '../../src/domain/cities/string-table.ts';

/** Writes the tables that src/domain/cities/string-table.ts reads. */
export class StringTableBuilder {
  text = ROW_DELIMITER;
  private readonly offsetsByRow = new Map<string, number>();

  /** Appends a row unless an identical one exists, and returns its offset. */
  addRow(fields: readonly string[]): number {
    const row = fields.map(encodeText).join(FIELD_DELIMITER);
    const existingOffset = this.offsetsByRow.get(row);
    if (existingOffset !== undefined) return existingOffset;

    const offset = this.text.length;
    this.offsetsByRow.set(row, offset);
    this.text += row + ROW_DELIMITER;
    return offset;
  }
}
