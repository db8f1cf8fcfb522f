export const nextStep = {};
