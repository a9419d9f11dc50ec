/** A stored two-place percentage without its trailing zeros: "12.50" gives "12.5". */
export function formatPercentage(percentage) {
  return String(Number(percentage));
}
