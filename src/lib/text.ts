/** The parts of a subtitle, without the empty ones. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ')
}
