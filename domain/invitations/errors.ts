export const invitationsErrors = {} as const;
