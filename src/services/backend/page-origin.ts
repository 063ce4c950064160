/** A phone has no page. */
export const PAGE_ORIGIN: string | null = null;
