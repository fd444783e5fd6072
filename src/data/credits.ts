import licenses from "./generated/licenses.json";

export type Credit = {
  name: string;
  summary: string;
  text: string;
  /** Where the license is published, when `text` does not hold it. */
  licenseUrl?: string;
};

/** `npm run generate:licenses` lists the app's production dependencies. */
export const PACKAGE_CREDITS: Credit[] = licenses.packages.map(({ name, license, textIndex }) => ({
  name,
  summary: license,
  text: licenses.texts[textIndex] ?? license,
}));

function getPackageText(packageName: string): string {
  const credit = PACKAGE_CREDITS.find(({ name }) => name === packageName);
  if (!credit) throw new Error(`licenses.json has no package named "${packageName}"`);
  return credit.text;
}

/** What the learner sees and hears. */
export const ASSET_CREDITS: Credit[] = [
  {
    name: "Narration voice",
    summary: "Synthetic speech from Festival and CMU ARCTIC",
    text: [
      "The narration is synthetic. It was made with the Festival Speech Synthesis System, from the Centre for Speech Technology Research at the University of Edinburgh.",
      "The slt voice is built on the CMU ARCTIC recordings and the CMU Pronouncing Dictionary, from Carnegie Mellon University.",
      "Its HTS model is the work of the Nagoya Institute of Technology and the Tokyo Institute of Technology.",
    ].join("\n\n"),
  },
  {
    name: "Bricolage Grotesque",
    summary: "Heading typeface · SIL Open Font License",
    text: getPackageText("@expo-google-fonts/bricolage-grotesque"),
  },
  {
    name: "Figtree",
    summary: "Text typeface · SIL Open Font License",
    text: getPackageText("@expo-google-fonts/figtree"),
  },
  {
    name: "Font Awesome Free 6",
    summary: "Icons · CC BY 4.0 and SIL Open Font License",
    text: "Copyright Fonticons, Inc. The icons are licensed under CC BY 4.0, and the font files under the SIL Open Font License 1.1.",
    licenseUrl: "https://fontawesome.com/license/free",
  },
  {
    name: "Oboe",
    summary: "Audio output on Android · Apache 2.0",
    text: "Copyright The Android Open Source Project. Licensed under the Apache License, Version 2.0.",
    licenseUrl: "https://www.apache.org/licenses/LICENSE-2.0",
  },
];
