/** Where the server redirects the browser after Apple's form post. */
export const APPLE_RETURN_URL = 'wellmet://apple-callback';

/** Android also delivers the return URL to the router, which has no screen for it. Null prevents navigation. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(APPLE_RETURN_URL) ? null : path;
}
