export const cardCollections = {};
