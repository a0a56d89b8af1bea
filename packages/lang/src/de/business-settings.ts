export const businessSettings = {}
