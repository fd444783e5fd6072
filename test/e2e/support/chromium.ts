import which from "which";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(`None of ${COMMAND_NAMES.join(", ")} is on PATH. Set CHROMIUM_PATH to the executable.`);
  return executablePath;
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  // A phone app can start audio without a tap.
  args: ["--autoplay-policy=no-user-gesture-required", "--disable-gpu", "--disable-quic"],
};
