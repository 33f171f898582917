import { isOAuthRedirect } from "@/services/cloud/oauthRedirect";

/** On Android, Google's sign-in redirect also arrives as a link, which must not open a screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!isOAuthRedirect(path)) return path;
  return initial ? "/" : null;
}
