import { hasErrorCode } from "@/src/services/api/apiError";

import { assertOnline, type ActionContext, type ActiveUser } from "../actionContext";
import { expireSession } from "./activeUser";

/** Runs requests that carry the token of `activeUser`. A 401 expires that session, and is rethrown. */
export async function runAuthorized<Result>(
  context: ActionContext,
  activeUser: ActiveUser,
  sendRequests: () => Promise<Result>,
): Promise<Result> {
  await assertOnline(context);
  try {
    return await sendRequests();
  } catch (error) {
    if (hasErrorCode(error, "unauthorized")) await expireSession(context, activeUser);
    throw error;
  }
}
