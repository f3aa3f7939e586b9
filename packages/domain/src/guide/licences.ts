/** The URL of a Creative Commons deed. Undefined if `licence` is another licence or has no version. */
export function getLicenceUrl(licence: string): string | undefined {
  if (licence === 'CC0 1.0') return 'https://creativecommons.org/publicdomain/zero/1.0/';
  if (!/^CC BY(-NC)?(-SA|-ND)? \d\.\d( [A-Z]{2})?$/.test(licence)) return undefined;
  const path = licence.replace('CC ', '').replaceAll(' ', '/').toLowerCase();
  return `https://creativecommons.org/licenses/${path}/`;
}
