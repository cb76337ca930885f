export const divesErrors = {} as const;
