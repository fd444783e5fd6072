import type { OpenAPIHono } from "@hono/zod-openapi";

import type { ErrorCode } from "../api/errors";

export type AppEnvironment = {
  Variables: {
    /** The client's IPv4 address or IPv6 /64 network. */
    clientKey: string;
    /** Set on routes that declare `SESSION_SECURITY`, as is `sessionToken`. */
    userId: string;
    sessionToken: string;
    errorCode?: ErrorCode;
  };
};

export type App = OpenAPIHono<AppEnvironment>;
