import type { SynthEngine } from "@/src/services/audio/synthEngine";
import type { Services } from "@/src/services/services";

import type { PlaybackStatus } from "./playbackTypes";

type OutputServices = Pick<Services, "audioSession" | "synthEngine" | "crashReporter">;
type StoppedStatus = Exclude<PlaybackStatus, "starting" | "running">;

type OutputClient = {
  /** Runs once this client owns the engine, while the audio session activates. */
  prepare(): Promise<unknown>;
  /** Runs while this client still owns the engine. */
  silence(): void;
  onStatusChange(status: PlaybackStatus): void;
};

/**
 * A screen gains focus before the previous one hears that it lost it. So a start takes the engine from its owner, and
 * only the owner can stop it.
 */
const engineOwners = new WeakMap<SynthEngine, OutputClient>();

/** One screen's hold on the audio session and the engine's output. */
export function createAudioOutput(
  { audioSession, synthEngine, crashReporter }: OutputServices,
  client: OutputClient,
) {
  let startCount = 0;

  const isOwner = () => engineOwners.get(synthEngine) === client;
  const reportError = (error: unknown) => crashReporter.reportError(error, "audio");

  function takeEngine() {
    const previousOwner = engineOwners.get(synthEngine);
    previousOwner?.silence();
    engineOwners.set(synthEngine, client);
    previousOwner?.onStatusChange("idle");
  }

  function stopOutput(status: StoppedStatus) {
    if (isOwner()) {
      client.silence();
      engineOwners.delete(synthEngine);
      synthEngine.stopOutput();
      audioSession.deactivate().catch(reportError);
    }
    client.onStatusChange(status);
  }

  function handleFailure(error: unknown) {
    reportError(error);
    stopOutput("failed");
  }

  async function startOutput() {
    if (isOwner()) return;
    const startNumber = ++startCount;
    const isCurrent = () => isOwner() && startNumber === startCount;

    async function startDevice() {
      await audioSession.activate();
      if (isCurrent()) await synthEngine.startOutput();
    }

    takeEngine();
    client.onStatusChange("starting");
    try {
      await Promise.all([client.prepare(), startDevice()]);
      if (isCurrent()) client.onStatusChange("running");
    } catch (error) {
      if (isCurrent()) handleFailure(error);
    }
  }

  return { isOwner, reportError, start: () => void startOutput(), stop: stopOutput, handleFailure };
}
