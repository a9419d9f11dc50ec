export function createArchiveFunctions() {
  return {};
}
