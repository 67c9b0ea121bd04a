import Table from "cli-table3";
import { chunk } from "lodash-es";

/** The layout time of one table grows with the square of its row count. */
const ROWS_PER_TABLE = 100;

/** Terminal escape sequences, line breaks and text direction overrides. */
const CONTROL_CHARACTER_PATTERN = /[\p{Control}\p{Bidi_Control}\p{Line_Separator}\p{Paragraph_Separator}]/gu;

type Column<Row> = {
  heading: string;
  getValue: (row: Row) => string | number | null;
  /** Longer values are wrapped. Without it, the column fits its longest value. */
  maxWidth?: number;
};

export function formatTable<Row>(rows: Row[], columns: Column<Row>[], emptyMessage: string): string {
  if (rows.length === 0) return emptyMessage;

  const tables = chunk(rows, ROWS_PER_TABLE).map((tableRows) => {
    const table = new Table({
      head: columns.map(({ heading }) => heading),
      style: { head: [], border: [], compact: true },
    });
    for (const row of tableRows) table.push(columns.map((column) => formatCell(row, column)));

    return table.toString();
  });

  return tables.join("\n");
}

/** JSON.stringify escapes only the ASCII controls. The rest are escaped here, which leaves the parsed value unchanged. */
export function formatJson(value: unknown): string {
  return JSON.stringify(value).replace(
    CONTROL_CHARACTER_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

/** Makes a user's text inert in a terminal. */
export function sanitizeText(text: string): string {
  return text.replace(CONTROL_CHARACTER_PATTERN, " ");
}

function formatCell<Row>(row: Row, { getValue, maxWidth }: Column<Row>): string {
  const text = sanitizeText(String(getValue(row) ?? "-"));
  if (maxWidth === undefined) return text;

  // The table's own word wrap truncates a long word, such as a link or a sentence in Japanese.
  const linePattern = new RegExp(`\\S.{0,${maxWidth - 1}}(?=\\s|$)|\\S{${maxWidth}}`, "gu");
  return text.match(linePattern)?.join("\n") ?? "";
}
