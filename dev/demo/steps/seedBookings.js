export async function seedBookings() {}
