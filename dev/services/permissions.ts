/** True if the page's URL has `?permissions=denied`, which simulates a refusal of every permission. */
export function arePermissionsDenied(): boolean {
  return new URLSearchParams(window.location.search).get('permissions') === 'denied';
}
