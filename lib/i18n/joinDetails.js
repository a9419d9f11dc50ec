/** One line of text from the truthy `parts`, separated by middle dots. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}
