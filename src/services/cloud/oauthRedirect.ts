/** Google requires a scheme that contains a period, and a path with a single leading slash. */
export function getRedirectUri(applicationId: string): string {
  return `${applicationId}:/oauthredirect`;
}

export function isOAuthRedirect(url: string): boolean {
  return /^([a-z][\w.+-]*:)?\/+oauthredirect($|[?#])/i.test(url);
}
