export function createInsightFunctions() {
  return {};
}
