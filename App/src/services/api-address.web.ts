/** The server serves the browser build itself. */
export function serverAddress(): string {
  return window.location.origin;
}
