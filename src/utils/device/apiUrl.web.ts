/** The preview is served by the API it talks to. */
export function apiUrl(): string {
  return location.origin;
}
