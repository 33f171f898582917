import type { z } from "zod";

import { CloudError } from "@/services/cloud/cloudError";
import { concatenateBytes } from "@/services/concatenateBytes";

const REQUEST_TIMEOUT_MS = 30_000;

export interface HttpRequest {
  readonly method: "GET" | "POST" | "PATCH" | "PUT";
  readonly url: string;
  readonly headers?: Record<string, string>;
  readonly body?: string | Uint8Array<ArrayBuffer>;
  readonly redirect?: "manual";
  readonly signal?: AbortSignal;
}

export interface HttpResponse {
  readonly status: number;
  readonly headers: Headers;
  readonly body: Uint8Array;
}

export type SendRequest = (request: HttpRequest) => Promise<HttpResponse>;

async function readBody(response: Response, onChunk: () => void): Promise<Uint8Array> {
  if (!response.body) return new Uint8Array();
  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  for (let step = await reader.read(); !step.done; step = await reader.read()) {
    chunks.push(step.value);
    onChunk();
  }
  return concatenateBytes(chunks);
}

async function fetchResponse(
  { url, headers, ...options }: HttpRequest,
  onChunk: () => void,
): Promise<HttpResponse> {
  const response = await fetch(url, {
    ...options,
    // A phone's HTTP cache is on disk, and on iOS it also keeps the request's access token.
    headers: { ...headers, "Cache-Control": "no-store" },
    credentials: "omit",
  });
  const body = await readBody(response, onChunk);
  return { status: response.status, headers: response.headers, body };
}

/**
 * On iOS, if the connection fails between the headers and the first read, expo/fetch neither ends
 * the body's stream nor listens to its signal. The timeout therefore rejects by itself.
 */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
}

/**
 * A request fails after `timeoutMs` without a response or without more of its body, so a large
 * download completes on a slow connection. Every HTTP status resolves.
 */
export function createRequestSender(timeoutMs = REQUEST_TIMEOUT_MS): SendRequest {
  return async ({ signal, ...request }) => {
    if (signal?.aborted) throw new CloudError("unreachable", "The request's signal has aborted");
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let timer = setTimeout(abortRequest, timeoutMs);
    function restartTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, timeoutMs);
    }
    signal?.addEventListener("abort", abortRequest);
    try {
      return await Promise.race([
        fetchResponse({ ...request, signal: controller.signal }, restartTimer),
        rejectOnAbort(controller.signal),
      ]);
    } catch {
      // expo/fetch rejects with a plain Error in both cases.
      const outcome = controller.signal.aborted ? "timed out or was aborted" : "failed";
      throw new CloudError("unreachable", `A ${request.method} request ${outcome}`);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", abortRequest);
    }
  };
}

/** Returns null if the body is not JSON that matches `schema`, as from a captive portal. */
export function parseBody<Body>(response: HttpResponse, schema: z.ZodType<Body>): Body | null {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(response.body)));
  } catch {
    return null;
  }
}

export function requireBody<Body>(response: HttpResponse, schema: z.ZodType<Body>): Body {
  const body = parseBody(response, schema);
  if (body === null) {
    throw new CloudError("unreachable", `A status ${response.status} response has an invalid body`);
  }
  return body;
}

export function encodeParameters(parameters: Record<string, string>): string {
  return new URLSearchParams(parameters).toString();
}
