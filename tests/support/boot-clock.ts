/** Takes the place of the phone's boot clock, which needs native code, when adapters run in Node. */
export const bootMs = () => Math.round(performance.now());
