/** Returns the digits and leading plus sign of the first number in `text`, without any extension. */
export function extractPhoneNumber(text: string): string {
  return (/\+?\d[\d\s().-]*/.exec(text)?.[0] ?? '').replace(/[^+\d]/g, '')
}
