/** Saving a backup, erasing and restoring, and the receipt. */
export const START_AGAIN_STEPS = 3;
