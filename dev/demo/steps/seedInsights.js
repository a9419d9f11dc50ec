export async function seedInsights() {}
