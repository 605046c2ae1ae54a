export const DETAIL_SEPARATOR = ' · ';

/** Joins the independent details of one line, skipping absent ones: "TP 573 · Gate C4". */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** Makes a short detail move to the next line as a whole. */
export function preventWrapping(detail: string): string {
  return detail.replaceAll(' ', '\u00A0');
}
