export const messagesErrors = {} as const;
