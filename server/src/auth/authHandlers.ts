import { routes } from "../api/routes";
import type { Dependencies } from "../dependencies";
import type { App } from "../http/appTypes";
import type { RateLimiters } from "../http/rateLimiters";
import { deleteSession } from "./sessions";
import { signInWithApple, signInWithCode } from "./signIn";
import { issueSignInCode } from "./signInCodes";
import { createSignInMail } from "./signInMail";

export function registerAuthHandlers(app: App, dependencies: Dependencies, limiters: RateLimiters): void {
  const { database, mailer, publicUrl } = dependencies;

  // This never reads `users`, so neither the response nor its timing reveals whether an account exists.
  app.openapi(routes.requestSignInCode, async (context) => {
    const { email } = context.req.valid("json");
    await limiters.codeRequestsPerClient.countRequest(context.get("clientKey"));
    await limiters.codeRequestsPerAddress.countRequest(email);
    await limiters.dailyCodeRequestsPerAddress.countRequest(email);

    const code = await issueSignInCode(dependencies, email);
    await mailer.sendMail(await createSignInMail(publicUrl, email, code));
    return context.body(null, 204);
  });

  app.openapi(routes.verifySignInCode, async (context) => {
    await limiters.signInAttemptsPerClient.countRequest(context.get("clientKey"));
    return context.json(await signInWithCode(dependencies, context.req.valid("json")), 200);
  });

  app.openapi(routes.signInWithApple, async (context) => {
    await limiters.signInAttemptsPerClient.countRequest(context.get("clientKey"));
    return context.json(await signInWithApple(dependencies, context.req.valid("json")), 200);
  });

  // The fields are useless without the raw nonce, which only the app that started the flow has.
  app.openapi(routes.forwardAppleCallback, (context) => {
    const fragment = new URLSearchParams(context.req.valid("form"));
    return context.redirect(`${publicUrl}${routes.getAppleReturnPage.path}#${fragment}`, 303);
  });

  app.openapi(routes.signOut, async (context) => {
    await deleteSession(database, context.get("sessionToken"));
    return context.body(null, 204);
  });
}
