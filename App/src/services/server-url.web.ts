/** The server that served the page. */
export function serverUrl(): string {
  return window.location.origin;
}
