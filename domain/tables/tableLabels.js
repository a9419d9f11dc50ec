export function listTableLabels({ prefix, firstNumber, tableCount }) {
  return Array.from({ length: tableCount }, (_, index) => `${prefix}${firstNumber + index}`);
}
