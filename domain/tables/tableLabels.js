export function listTableLabels({ prefix, firstNumber, tableCount }) {
  return Array.from({ length: tableCount }, (_, index) => `${prefix}${firstNumber + index}`);
}

/** One more than the highest number that follows `prefix` in `labels`, in any letter case. */
export function getNextTableNumber(labels, prefix) {
  const suffixes = labels
    .filter((label) => label.toUpperCase().startsWith(prefix.toUpperCase()))
    .map((label) => label.slice(prefix.length));
  return Math.max(0, ...suffixes.filter((suffix) => /^\d+$/.test(suffix)).map(Number)) + 1;
}
