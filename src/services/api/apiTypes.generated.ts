// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/auth/magic-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Email a sign-in code and link, replacing any earlier code */
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/magic-link/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with an emailed code */
        post: operations["verifySignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/apple": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with Apple */
        post: operations["signInWithApple"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/apple/callback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Forward Apple's form post to the app */
        post: operations["forwardAppleCallback"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End this session */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Attach a guest to this account */
        post: operations["linkGuest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete the account, its data and its sign-in identities */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the totals and one page of the records that changed after a revision */
        get: operations["pullChanges"];
        put?: never;
        /** Apply queued events and records in one transaction, each at most once */
        post: operations["pushChanges"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/entitlement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the entitlement, asking the store again if its period has ended */
        get: operations["getEntitlement"];
        put?: never;
        /** Verify a receipt with its store and move the subscription to this account */
        post: operations["submitReceipt"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/apple": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Receive an App Store Server Notification, version 2 */
        post: operations["receiveAppleNotification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/google": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Receive a Google Play notification as an authenticated Pub/Sub push */
        post: operations["receiveGoogleNotification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/.well-known/apple-app-site-association": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Let the iOS app open links under /app/ */
        get: operations["getAppleAppSiteAssociation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/.well-known/assetlinks.json": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Let the Android app open links under /app/ */
        get: operations["getAssetLinks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/app/sign-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The emailed link. Its fragment holds `email` and `code` */
        get: operations["getSignInPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/app/apple": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The end of Apple's flow. Its fragment holds `state`, and `id_token` and `code` or `error` */
        get: operations["getAppleReturnPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that this instance can reach PostgreSQL */
        get: operations["checkHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        ProgressEvent: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            type: "lessonCompleted";
            /** Format: date-time */
            occurredAt: string;
            lessonId: string;
            isPerfect: boolean;
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            type: "checkpointPassed";
            /** Format: date-time */
            occurredAt: string;
            actId: number;
            isFirstTry: boolean;
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            type: "dailyPassed";
            /** Format: date-time */
            occurredAt: string;
            /** Format: date */
            date: string;
            isFirstTry: boolean;
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            type: "placementPassed";
            /** Format: date-time */
            occurredAt: string;
            actId: number;
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            type: "drillCompleted";
            /** Format: date-time */
            occurredAt: string;
            skillId: string;
            correctCount: number;
            questionCount: number;
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            type: "achievementUnlocked";
            /** Format: date-time */
            occurredAt: string;
            code: string;
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            type: "heartLost";
            /** Format: date-time */
            occurredAt: string;
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            type: "heartRestored";
            /** Format: date-time */
            occurredAt: string;
        };
        ErrorResponse: {
            error: {
                code: components["schemas"]["ErrorCode"];
                /** @description For programmers. The app chooses its own text by `code`. */
                message: string;
                /** @description Present when `code` is `rate_limited`. */
                retryAfterSeconds?: number;
            };
        };
        /** @enum {string} */
        ErrorCode: "invalid_request" | "wrong_code" | "expired_code" | "invalid_apple_credential" | "invalid_notification" | "unauthorized" | "not_found" | "guest_already_linked" | "payload_too_large" | "unsupported_media_type" | "invalid_receipt" | "rate_limited" | "internal_error" | "apple_not_configured" | "store_not_configured" | "unavailable";
        Session: {
            token: string;
            user: components["schemas"]["User"];
        };
        User: {
            /** Format: uuid */
            id: string;
            email: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        AppleCredential: {
            identityToken: string;
            authorizationCode: string;
            /** @description Its SHA-256, in lowercase hex, is the nonce that Apple received. */
            rawNonce: string;
        };
        PullResponse: {
            records: components["schemas"]["SyncRecord"][];
            totals: components["schemas"]["Totals"];
            /** @description The `since` of the next pull. */
            revision: number;
            hasMore: boolean;
        };
        SyncRecord: {
            /** @enum {string} */
            type: "preset";
            /** Format: uuid */
            key: string;
            value: {
                name: string;
                /** @description Known fields are checked against the parameter table. Unknown fields are preserved. */
                params: {
                    [key: string]: unknown;
                };
                /** @enum {string} */
                origin: "freeplay" | "checkpoint";
                actId: number | null;
                /** Format: date-time */
                createdAt: string;
                deleted: boolean;
            };
            /** Format: date-time */
            updatedAt: string;
            /** Format: uuid */
            entryId: string;
        } | {
            /** @enum {string} */
            type: "lessonProgress";
            key: string;
            value: {
                /** @enum {string} */
                status: "notStarted" | "inProgress" | "complete";
                stepIndex: number;
                missedStepIds: string[];
                retryStepIds: string[];
                /** Format: date-time */
                completedAt: string | null;
            };
            /** Format: date-time */
            updatedAt: string;
            /** Format: uuid */
            entryId: string;
        } | {
            /** @enum {string} */
            type: "reviewItem";
            key: string;
            value: {
                /** Format: date-time */
                dueAt: string;
                correctStreak: number;
                cleared: boolean;
            };
            /** Format: date-time */
            updatedAt: string;
            /** Format: uuid */
            entryId: string;
        } | {
            /** @enum {string} */
            type: "dailyAttempt";
            /** Format: date */
            key: string;
            value: {
                passed: boolean;
                tries: number;
            };
            /** Format: date-time */
            updatedAt: string;
            /** Format: uuid */
            entryId: string;
        } | {
            /** @enum {string} */
            type: "drillRound";
            /** Format: uuid */
            key: string;
            value: {
                skillId: string;
                correctCount: number;
                questionCount: number;
                nextDifficulty: number;
                trialHistory: number[];
                threshold: number | null;
                /** Format: date-time */
                completedAt: string;
            };
            /** Format: date-time */
            updatedAt: string;
            /** Format: uuid */
            entryId: string;
        } | {
            /** @enum {string} */
            type: "profile";
            key: string;
            value: {
                /** @enum {string|null} */
                experienceLevel: "new" | "producer" | null;
                reminderTime: string | null;
                pushToken: string | null;
            };
            /** Format: date-time */
            updatedAt: string;
            /** Format: uuid */
            entryId: string;
        };
        Totals: {
            xp: number;
            heartEvents: {
                /** Format: uuid */
                id: string;
                /** @enum {string} */
                type: "heartLost" | "heartRestored";
                /** Format: date-time */
                occurredAt: string;
            }[];
            completedLessonIds: string[];
            checkpointActIds: number[];
            placementActIds: number[];
            passedDates: {
                /** Format: date */
                first: string;
                /** Format: date */
                last: string;
            }[];
            achievements: {
                code: string;
                /** Format: date-time */
                unlockedAt: string;
            }[];
            perfectLessonCount: number;
            firstTryCount: number;
            drillRoundCount: number;
            perfectDrillCount: number;
        };
        PushResponse: {
            results: components["schemas"]["PushResult"][];
        };
        /** @description `id` is an event's `id` or a record's `entryId`. `record` is the version that is now stored. */
        PushResult: {
            id: string;
            /** @enum {string} */
            status: "accepted";
            record?: components["schemas"]["SyncRecord"];
        } | {
            id: string;
            /** @enum {string} */
            status: "rejected";
            reason: string;
        };
        /** @description At most 100 events and records together. */
        PushRequest: {
            events: components["schemas"]["ProgressEvent"][];
            records: components["schemas"]["SyncRecord"][];
        };
        Entitlement: {
            /** @enum {string} */
            plan: "none" | "monthly" | "yearly";
            /** @enum {string} */
            status: "none" | "trialing" | "active" | "past_due" | "cancelled" | "expired";
            /** Format: date-time */
            currentPeriodEnd: string | null;
            willRenew: boolean;
            /** Format: date-time */
            updatedAt: string;
        };
        Receipt: {
            /** @enum {string} */
            store: "apple";
            signedTransaction: string;
        } | {
            /** @enum {string} */
            store: "google";
            purchaseToken: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                };
            };
        };
        responses: {
            /** @description The mail was sent, whether or not the address has an account. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description 400 invalid_request, 429 rate_limited, 503 unavailable */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                    code: string;
                };
            };
        };
        responses: {
            /** @description A new session. A first sign-in creates the user. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description 400 expired_code, 400 invalid_request, 400 wrong_code, 429 rate_limited, 503 unavailable */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signInWithApple: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppleCredential"];
            };
        };
        responses: {
            /** @description A new session. A first sign-in creates the user. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description 400 invalid_apple_credential, 400 invalid_request, 429 rate_limited, 503 apple_not_configured, 503 unavailable */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    forwardAppleCallback: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": {
                    state?: string;
                    id_token?: string;
                    code?: string;
                    error?: string;
                };
            };
        };
        responses: {
            /** @description A redirect to /app/apple, with the posted fields in the fragment. */
            303: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description 400 invalid_request, 429 rate_limited, 503 unavailable */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The token is no longer valid. Other devices stay signed in. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description 400 invalid_request, 401 unauthorized, 429 rate_limited, 503 unavailable */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    linkGuest: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    guestId: string;
                };
            };
        };
        responses: {
            /** @description The guest belongs to this account. A repeated request has the same result. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description 400 invalid_request, 401 unauthorized, 409 guest_already_linked, 429 rate_limited, 503 unavailable */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description 400 invalid_request, 401 unauthorized, 429 rate_limited, 503 apple_not_configured, 503 unavailable */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pullChanges: {
        parameters: {
            query?: {
                since?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Records in the order in which they changed. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            /** @description 400 invalid_request, 401 unauthorized, 429 rate_limited, 503 unavailable */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pushChanges: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            /** @description One result for each event, then one for each record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            /** @description 400 invalid_request, 401 unauthorized, 413 payload_too_large, 429 rate_limited, 503 unavailable */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getEntitlement: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account's entitlement. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Entitlement"];
                };
            };
            /** @description 400 invalid_request, 401 unauthorized, 429 rate_limited, 503 unavailable */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submitReceipt: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Receipt"];
            };
        };
        responses: {
            /** @description The account's entitlement. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Entitlement"];
                };
            };
            /** @description 400 invalid_request, 401 unauthorized, 422 invalid_receipt, 429 rate_limited, 503 store_not_configured, 503 unavailable */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    receiveAppleNotification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    signedPayload: string;
                };
            };
        };
        responses: {
            /** @description The subscription is up to date, or no account has it. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description 400 invalid_notification, 400 invalid_request, 429 rate_limited, 503 store_not_configured, 503 unavailable */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    receiveGoogleNotification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    message: {
                        data: string;
                    };
                };
            };
        };
        responses: {
            /** @description The subscription is up to date, or no account has it. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description 400 invalid_notification, 400 invalid_request, 429 rate_limited, 503 store_not_configured, 503 unavailable */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getAppleAppSiteAssociation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Apple's associated domains file. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        [key: string]: unknown;
                    };
                };
            };
            /** @description 400 invalid_request, 404 not_found, 429 rate_limited, 503 unavailable */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getAssetLinks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Google's Digital Asset Links file. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        [key: string]: unknown;
                    }[];
                };
            };
            /** @description 400 invalid_request, 404 not_found, 429 rate_limited, 503 unavailable */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getSignInPage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The page that a browser shows when the link does not open the app. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
        };
    };
    getAppleReturnPage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The page that a browser shows when the link does not open the app. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
        };
    };
    checkHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The instance is ready. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            /** @description 400 invalid_request, 429 rate_limited, 503 unavailable */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
