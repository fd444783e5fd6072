export const SILENCE_DB = -100;

export function convertPowerToDb(power: number): number {
  return Math.max(10 * Math.log10(power), SILENCE_DB);
}

export function convertDbToPower(levelDb: number): number {
  return 10 ** (levelDb / 10);
}
