/** In a browser only the Bluetooth checks offer a settings page, and there Bluetooth is simulated. */
export function openSystemSettings(): Promise<void> {
  return Promise.reject(new Error('A site cannot open the browser’s settings.'));
}
