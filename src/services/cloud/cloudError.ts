export type CloudErrorKind =
  /** Offline, a timeout or a server error. A write may have been applied. */
  | "unreachable"
  | "rateLimited"
  | "signInRequired"
  | "storageFull"
  /** Any other refusal, which repeating the request does not change. */
  | "refused"
  /** One file is gone or inaccessible, or its id is taken. */
  | "fileUnavailable";

export class CloudError extends Error {
  constructor(
    readonly kind: CloudErrorKind,
    message: string,
    /** The provider's own explanation, for display. */
    readonly providerMessage: string | null = null,
  ) {
    super(message);
    this.name = "CloudError";
  }
}

export function isCloudError(error: unknown, kind: CloudErrorKind): boolean {
  return error instanceof CloudError && error.kind === kind;
}
