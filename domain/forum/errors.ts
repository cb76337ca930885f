export const forumErrors = {} as const;
