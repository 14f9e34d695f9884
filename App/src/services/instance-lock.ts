/** A phone runs one copy of an app, whose screens and background task share one engine. */
export async function claimInstance(): Promise<void> {}
