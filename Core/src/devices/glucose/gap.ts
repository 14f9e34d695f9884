import { MINUTE_MS } from '../../model';

/** Readings further apart have a gap between them, and an older reading raises nothing. */
export const READING_GAP_MS = 20 * MINUTE_MS;

/** A reading counts as current up to this age (C6, A10). */
export const READING_FRESH_MS = 15 * MINUTE_MS;
