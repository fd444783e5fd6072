export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Each frame of a drag and each patch sent to the engine reads dozens of the same few paths. */
const keysByPath = new Map<string, string[]>();

function splitPath(path: string): string[] {
  let keys = keysByPath.get(path);
  if (!keys) {
    keys = path.split(".");
    keysByPath.set(path, keys);
  }
  return keys;
}

/** Returns the value at a dotted path, or undefined when the path does not exist. */
export function getAtPath(root: unknown, path: string): unknown {
  return splitPath(path).reduce((node, key) => (isJsonObject(node) ? node[key] : undefined), root);
}

/** Returns a copy of `root` with `value` at a dotted path. Objects off the path keep their identity. */
export function setAtPath(root: unknown, path: string, value: unknown): JsonObject {
  const node = isJsonObject(root) ? root : {};
  const separatorIndex = path.indexOf(".");
  if (separatorIndex === -1) return { ...node, [path]: value };

  const key = path.slice(0, separatorIndex);
  return { ...node, [key]: setAtPath(node[key], path.slice(separatorIndex + 1), value) };
}
