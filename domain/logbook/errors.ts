export const logbookErrors = {} as const;
