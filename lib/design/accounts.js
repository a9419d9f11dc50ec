export const accountSizes = { formWidth: 440, logoWidth: 112, stepMarker: 28 };
