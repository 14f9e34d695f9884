/** A browser has no background service: the app runs while its tab is open. */
export async function keepRunningFor(): Promise<void> {}
