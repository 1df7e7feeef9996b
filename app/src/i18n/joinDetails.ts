// A Ukrainian date has no spaces.
const ENGLISH_DATE_PATTERN = /[A-Z][a-z]+ \d{1,2}, \d{4}/g;

/**
 * Joins the details that are present into one line, such as "Kyiv · June 12, 2027". The line does
 * not wrap inside a date.
 */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details
    .filter(Boolean)
    .join(' · ')
    .replace(ENGLISH_DATE_PATTERN, (date) => date.replace(/ /g, '\u00A0'));
}
