export const dealFigures = {};
