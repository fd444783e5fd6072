export type HttpResponse = { status: number; headers: Headers; body: any };

/** Sends JSON, and parses the response when it is JSON. It follows no redirect and throws for no status. */
export function createHttpClient(baseUrl: string, defaultHeaders: Record<string, string> = {}) {
  async function sendRequest(path: string, init: RequestInit): Promise<HttpResponse> {
    const headers = { "Content-Type": "application/json", ...defaultHeaders, ...init.headers };
    const response = await fetch(baseUrl + path, { ...init, headers, redirect: "manual" });
    const isJson = response.headers.get("Content-Type")?.includes("json");
    const body = isJson ? await response.json() : await response.text();
    return { status: response.status, headers: response.headers, body };
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest(path, { method: "GET" }),
    post: (path: string, body?: unknown) => sendRequest(path, { method: "POST", body: JSON.stringify(body) }),
    delete: (path: string) => sendRequest(path, { method: "DELETE" }),
  };
}

export function createBearerClient(baseUrl: string, token: string) {
  return createHttpClient(baseUrl, { Authorization: `Bearer ${token}` });
}

export type HttpClient = ReturnType<typeof createHttpClient>;

/** Returns the status, followed by the error code if there is one: "200" or "400 wrong_code". */
export function getOutcome({ status, body }: HttpResponse): string {
  return body.error ? `${status} ${body.error.code}` : String(status);
}
