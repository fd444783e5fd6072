const MAX_MESSAGE_LENGTH = 1000;

const URL_PARAMETERS = /[?#][^\s"']*=[^\s"']*/g;
const EMAIL_ADDRESS = /[^\s"<>(),;:]+(@|%40)[^\s"'<>(),;:]+/g;
/** Session tokens, JWTs, purchase tokens and device tokens all contain a run of at least 32 such characters. */
const TOKEN = /[\w.:-]*[\w-]{32}[\w.:-]*/g;

/** Removes from an error message whatever could identify a learner or grant access to an account. */
export function redactMessage(message: string): string {
  return [URL_PARAMETERS, EMAIL_ADDRESS, TOKEN].reduce(
    (text, pattern) => text.replace(pattern, "[REDACTED]"),
    truncateMessage(message),
  );
}

/** Cuts between words, because the patterns would not match part of an address or a token. */
function truncateMessage(message: string): string {
  if (message.length <= MAX_MESSAGE_LENGTH) return message;
  return message.slice(0, MAX_MESSAGE_LENGTH).replace(/\S*$/, "[TRUNCATED]");
}
