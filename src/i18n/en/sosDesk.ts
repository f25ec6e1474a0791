export const sosDesk = {} as const;
