export const plateSearch = {} as const;
