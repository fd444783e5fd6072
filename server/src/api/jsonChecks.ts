function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

/** Recurses at most `maxDepth` levels, so it is safe on any input. */
export function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (!isContainer(value)) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** PostgreSQL text cannot hold U+0000 or a lone surrogate, although JSON can encode both. */
export function hasOnlyStorableText(value: unknown): boolean {
  if (typeof value === "string") return value.isWellFormed() && !value.includes("\0");
  if (!isContainer(value)) return true;
  return Object.entries(value).every(
    ([key, child]) => hasOnlyStorableText(key) && hasOnlyStorableText(child),
  );
}
