import type { PropertyDetails } from '@domain/records';

const POSTCODE_PATTERN = /^(.*[^\s,])[\s,]+\d{5}\s+([^,]+)/;
/** The street must contain a letter, since the comma in `88, rue Garibaldi` does not precede a city. */
const COMMA_PATTERN = /^(.*\p{L}.*),\s*(\p{L}[^,]*)$/u;

/** Prefills a property from a listing address. `city` is empty when the text does not set it apart. */
export function splitListingAddress(listingText: string): Pick<PropertyDetails, 'title' | 'city'> {
  const [, title = listingText, city = ''] =
    POSTCODE_PATTERN.exec(listingText) ?? COMMA_PATTERN.exec(listingText) ?? [];
  return { title: title.trim(), city: city.trim() };
}
