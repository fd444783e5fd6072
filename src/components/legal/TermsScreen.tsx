import { LegalDocument, type LegalSection } from "./LegalDocument";

const SECTIONS: LegalSection[] = [
  {
    icon: "wave-square",
    title: "Using Earshape",
    paragraphs: [
      "The first module, the Daily Patch, Practice and Free Play are free, with or without an account.",
      "The lessons, narration and backing tracks are for your own learning. Please don't republish or resell them, or interfere with the service or with other people's accounts.",
    ],
  },
  {
    icon: "sliders",
    title: "Your sounds are yours",
    paragraphs: [
      "You can use the patches you build in any music, including music you sell. We store them only to sync them between your devices.",
    ],
  },
  {
    icon: "crown",
    title: "Earshape Pro",
    paragraphs: [
      "Pro is a monthly or yearly subscription that unlocks every module and checkpoint, with unlimited hearts. The App Store or Google Play charges the price shown when you subscribe.",
      "It renews automatically unless you cancel in your store account at least 24 hours before the period ends. A free trial becomes a paid plan in the same way.",
      "If you cancel, Pro lasts to the end of the period, and your progress and patches stay. The store handles refunds. Deleting the app or your account doesn't cancel a subscription.",
      "A subscription belongs to one Earshape account at a time. Restore moves it to the account you're signed in to.",
    ],
  },
  {
    icon: "user",
    title: "Your account",
    paragraphs: [
      "Anyone who can read your email can sign in as you, so keep your codes to yourself. You can delete your account at any time in Profile.",
      "A guest's progress is stored only on the phone. We can't recover it if the phone is lost or the app is removed.",
    ],
  },
  {
    icon: "ear-listen",
    title: "Look after your ears",
    paragraphs: [
      "A synthesizer can get loud or piercing with one turn of a knob. Start at a low volume, especially on headphones, and take breaks.",
    ],
  },
  {
    icon: "scale-balanced",
    title: "What we can promise",
    paragraphs: [
      "Earshape is provided as it is. Lessons and features may change, and sync may sometimes be unavailable. Nothing here limits the rights that consumer law gives you.",
    ],
  },
];

export function TermsScreen() {
  return (
    <LegalDocument
      title="Terms of use"
      summary="By using Earshape, you agree to these terms."
      sections={SECTIONS}
    />
  );
}
