/** No readiness check offers a settings page in a browser, since a site cannot open one. */
export function openSystemSettings(): Promise<void> {
  return Promise.reject(new Error('A site cannot open the browser’s settings.'));
}
