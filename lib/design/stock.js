export const stockSizes = { qtyInputWidth: 96 };
