export async function seedPay() {}
