const DEFAULT_COUNTRY_CODE = 'FR';
const DEFAULT_TIME_ZONE = 'UTC';
const COUNTRY_CODE_PATTERN = /^[a-z]{2}$/i;
const IANA_TIME_ZONE_PATTERN = /^(?!Etc\/Unknown)[A-Za-z]+(\/[\w+-]+)+$/;

/** A locale can have no region, or a numeric one such as `419` for Latin America. */
export function selectCountryCode(regionCodes: readonly (string | null)[]): string {
  const countryCode = regionCodes.find((regionCode) => COUNTRY_CODE_PATTERN.test(regionCode ?? ''));
  return countryCode?.toUpperCase() ?? DEFAULT_COUNTRY_CODE;
}

/** A phone can report no time zone, or an offset such as `GMT+01:00`, which the server rejects. */
export function selectTimeZone(timeZone: string | null): string {
  return timeZone !== null && IANA_TIME_ZONE_PATTERN.test(timeZone) ? timeZone : DEFAULT_TIME_ZONE;
}
