export async function seedBills() {}
