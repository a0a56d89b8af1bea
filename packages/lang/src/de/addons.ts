export const addons = {}
