export async function seedOpenTables() {}
