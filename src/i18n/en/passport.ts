export const passport = {};
