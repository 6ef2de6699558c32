export const studyCollections = {};

export const studyWrites = {};
