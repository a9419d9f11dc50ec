export async function seedClosing() {}
