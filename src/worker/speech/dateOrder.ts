/** Returns true if dates in `regionCode`, an ISO 3166 code, have the day before the month. */
export function isDayFirstRegion(regionCode: string): boolean {
  const locale = new Intl.Locale('und', { region: regionCode }).maximize();
  const partTypes = new Intl.DateTimeFormat(`${locale.language}-${regionCode}`)
    .formatToParts(0)
    .map(({ type }) => type);
  return partTypes.indexOf('day') < partTypes.indexOf('month');
}
