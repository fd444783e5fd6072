import { createRequire } from "node:module";

import { expect, test, type Page } from "@playwright/test";

import { openApp } from "./support/app";
import { installOnsetTap } from "./support/onsetTap";

// scripts/ is CommonJS, whose named exports Playwright does not offer to an ES module.
const requireScript = createRequire(import.meta.url);
const { createSilence } = requireScript("../../scripts/audio/stereoAudio.ts");
const { encodeWav } = requireScript("../../scripts/audio/wav.ts");

const BEAT_SECONDS = 0.5;
/** Set SYNC_SECONDS=300 for the five-minute measurement. */
const BEAT_COUNT = Number(process.env.SYNC_SECONDS ?? 12) / BEAT_SECONDS;

/** A 10 ms note on every beat. */
const SEQUENCE = {
  tempoBpm: 60 / BEAT_SECONDS,
  lengthBeats: 4,
  notes: [0, 1, 2, 3].map((startBeat) => ({ startBeat, durationBeats: 0.02, noteNumber: 84, velocity: 1 })),
};

/** Eight beats, each with one click. */
function createClickTrackUrl(): string {
  const audio = createSilence(8 * BEAT_SECONDS, 48000);
  for (let beat = 0; beat < 8; beat++) audio.left[beat * BEAT_SECONDS * 48000] = 0.5;
  return `data:audio/wav;base64,${encodeWav(audio).toString("base64")}`;
}

/** Drives the preview's player and synth as a lesson does. */
function createPlayback(page: Page) {
  return page.evaluateHandle(
    async ({ url, sequence }) => {
      const { audioPlayer, synthEngine } = earshapeDev.services;
      const track = await audioPlayer.loadTrack(url, { isLooping: true });
      await synthEngine.startOutput();
      synthEngine.setParameter("ampEnv.a", 0);
      track.addStatusListener(() => synthEngine.syncTransport(track.getPositionSeconds()));
      return {
        play() {
          synthEngine.startSequence(sequence);
          track.play();
        },
        pause() {
          synthEngine.stopSequence();
          track.pause();
        },
      };
    },
    { url: createClickTrackUrl(), sequence: SEQUENCE },
  );
}

async function waitForBeats(page: Page, beatCount: number) {
  await page.waitForFunction((count) => onsets.synth.length >= count, beatCount, {
    timeout: 0,
    polling: 100,
  });
}

/** The synth resumes 50 ms before the track does, so a note there belongs to the beat before the first click. */
function measureOffsetMs(noteTime: number, clickTimes: number[]): number {
  const beatTimes = clickTimes.flatMap((clickTime) => [clickTime - BEAT_SECONDS, clickTime]);
  return 1000 * Math.min(...beatTimes.map((beatTime) => Math.abs(noteTime - beatTime)));
}

test("the line stays within 15 ms of the backing track across loops and a pause", async ({ page }) => {
  test.setTimeout(test.info().timeout + 2 * BEAT_COUNT * BEAT_SECONDS * 1000);
  await installOnsetTap(page);
  await openApp(page);
  const playback = await createPlayback(page);

  await playback.evaluate(({ play }) => play());
  await waitForBeats(page, BEAT_COUNT / 2);
  await playback.evaluate(({ pause }) => pause());
  await playback.evaluate(({ play }) => void setTimeout(play, 1234));
  await waitForBeats(page, BEAT_COUNT + 1);

  const { synth, track } = await page.evaluate(() => onsets);
  const offsetsMs = synth.slice(0, BEAT_COUNT).map((noteTime) => measureOffsetMs(noteTime, track));
  console.log(`Largest offset of ${offsetsMs.length} notes: ${Math.max(...offsetsMs).toFixed(2)} ms`);
  expect(Math.max(...offsetsMs)).toBeLessThan(15);
});
