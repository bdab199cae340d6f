export const prospecting = {};
