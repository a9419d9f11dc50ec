export async function seedVouchers() {}
