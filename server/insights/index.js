export const commands = {};
export const queries = {};
