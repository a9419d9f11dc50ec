export async function seedGoods() {}
