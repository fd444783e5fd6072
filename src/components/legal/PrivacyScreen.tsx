import { LegalDocument, type LegalSection } from "./LegalDocument";

/** Keep it true to server/src/database/schema.ts, src/storage and src/services/crash-reporting. */
const SECTIONS: LegalSection[] = [
  {
    icon: "mobile-screen",
    title: "On this phone",
    paragraphs: [
      "Your progress, patches, settings and subscription status are saved here first. If you sign in, so are your email address and a session token.",
      "As a guest, none of this goes to our server.",
    ],
  },
  {
    icon: "cloud",
    title: "In your account",
    paragraphs: [
      "Who you are: a random account ID, your email address, when you signed up, and the random ID of any guest progress you brought along.",
      "What you've done, and when: lessons, checkpoints, placement tests, missed questions, hearts, XP, Daily Patches, ear drill results and achievements.",
      "Your patches, with their names. A patch you delete is marked as deleted, so that your other devices remove it too. It stays on our server until you delete your account.",
      "Your experience level and reminder time. While the reminder is on, we also store your phone's notification token, if it has one. The reminder itself is scheduled on your phone.",
    ],
  },
  {
    icon: "key",
    title: "Signing in",
    paragraphs: [
      "We use your email address only to identify your account and send you sign-in codes, through our mail provider.",
      "Codes and session tokens are stored as hashes. To limit abuse, we count sign-in attempts under hashes of your email address and network address.",
      "With Sign in with Apple, we store the ID that Apple gives us, the address you choose to share, and an encrypted token that lets us disconnect from Apple when you delete your account.",
    ],
  },
  {
    icon: "credit-card",
    title: "Purchases",
    paragraphs: [
      "Apple or Google takes your payment. We never see your card. If you have an account, we check your receipt with the store and keep the subscription's ID or purchase token, plan, status, end date and whether it renews.",
    ],
  },
  {
    icon: "bug",
    title: "Error reports and logs",
    paragraphs: [
      "When something goes wrong, the app sends Bugsnag the error, details of the app such as its version, and your random account or guest ID. A report holds no email address, token or device ID.",
      "Our server logs each request's type, time, result and account ID. Its logs hold no codes, tokens or addresses.",
    ],
  },
  {
    icon: "trash",
    title: "Deleting your data",
    paragraphs: [
      "Open Profile, then Account. Deleting your account removes it and its records from our database at once, and your progress from this phone. Your other devices are signed out, and keep their own copy until you remove the app.",
      "Earlier logs and error reports keep the random ID, which no longer leads to you. A guest can erase this phone's progress in the same place.",
    ],
  },
];

export function PrivacyScreen() {
  return (
    <LegalDocument
      title="Privacy"
      summary="Earshape has no ads and no tracking, and it never uses your microphone. Here is what it stores."
      sections={SECTIONS}
    />
  );
}
