import { z } from "zod";

import { CloudError, type CloudErrorKind } from "@/services/cloud/cloudError";
import { parseBody, type HttpResponse } from "@/services/cloud/http";

const errorBodySchema = z.object({
  error: z.object({
    message: z.string(),
    errors: z.array(z.object({ reason: z.string() })).default([]),
  }),
});

const KINDS_BY_FORBIDDEN_REASON = new Map<string, CloudErrorKind>([
  ["rateLimitExceeded", "rateLimited"],
  ["userRateLimitExceeded", "rateLimited"],
  ["storageQuotaExceeded", "storageFull"],
  ["insufficientPermissions", "signInRequired"],
  ["appNotAuthorizedToFile", "fileUnavailable"],
  ["insufficientFilePermissions", "fileUnavailable"],
]);

function getErrorKind(status: number, reason: string): CloudErrorKind {
  if (status === 401) return "signInRequired";
  if (status === 403) return KINDS_BY_FORBIDDEN_REASON.get(reason) ?? "refused";
  if (status === 404 || status === 409) return "fileUnavailable";
  if (status === 429) return "rateLimited";
  return status >= 500 ? "unreachable" : "refused";
}

/** Returns `response` if it succeeded, and otherwise throws the matching `CloudError`. */
export function checkDriveResponse(response: HttpResponse): HttpResponse {
  const { status } = response;
  if (status >= 200 && status < 300) return response;
  const body = parseBody(response, errorBodySchema);
  // Without Drive's error body, the response is from a proxy or a captive portal.
  if (!body) throw new CloudError("unreachable", `Status ${status} without a Drive error body`);
  const reason = body.error.errors[0]?.reason ?? "";
  throw new CloudError(
    getErrorKind(status, reason),
    `Drive responded with status ${status} and reason "${reason}"`,
    body.error.message,
  );
}
