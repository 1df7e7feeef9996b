/** Joins the details that are present into one line, such as "Kyiv · June 12, 2027". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
