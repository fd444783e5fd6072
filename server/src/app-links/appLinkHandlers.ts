import { html } from "hono/html";

import { ApiError } from "../api/errors";
import { routes } from "../api/routes";
import { APP_ID } from "../appIdentity";
import type { Dependencies } from "../dependencies";
import { renderHtmlCard } from "../htmlLayout";
import type { App } from "../http/appTypes";

/** The pages run no script, so nothing can read the credentials in their URL's fragment. */
const PAGE_HEADERS = {
  "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
};

export function registerAppLinkHandlers(app: App, { appLinks }: Dependencies): void {
  app.openapi(routes.getAppleAppSiteAssociation, (context) => {
    if (!appLinks.appleTeamId) throw new ApiError("not_found", "APPLE_TEAM_ID is not set");

    const appIds = [`${appLinks.appleTeamId}.${APP_ID}`];
    const association = {
      applinks: { details: [{ appIDs: appIds, components: [{ "/": "/app/*" }] }] },
      // An authentication session needs this to return to an HTTPS link.
      webcredentials: { apps: appIds },
    };
    return context.json(association, 200);
  });

  app.openapi(routes.getAssetLinks, (context) => {
    const fingerprints = appLinks.androidFingerprints;
    if (fingerprints.length === 0)
      throw new ApiError("not_found", "ANDROID_CERTIFICATE_FINGERPRINTS is not set");

    const target = { namespace: "android_app", package_name: APP_ID, sha256_cert_fingerprints: fingerprints };
    return context.json([{ relation: ["delegate_permission/common.handle_all_urls"], target }], 200);
  });

  app.openapi(routes.getSignInPage, async (context) => {
    const content = html`
      <p>This link signs you in only on the phone where you asked for it.</p>
      <p>Go back to Earshape on that phone and type the 6-digit code from the email.</p>
    `;
    return context.html(await renderHtmlCard("Type your code in the app", content), 200, PAGE_HEADERS);
  });

  app.openapi(routes.getAppleReturnPage, async (context) => {
    const content = html`
      <p>Your browser couldn't hand the sign-in back to the app.</p>
      <p>Open Earshape and try again, or sign in with your email address.</p>
    `;
    return context.html(await renderHtmlCard("Go back to Earshape", content), 200, PAGE_HEADERS);
  });
}
