/** The files of one directory by id. A file is evaluated only when its loader is called. */
export type BundledFiles<Content> = { directory: string; loaders: Record<string, () => Content> };

export function readBundledFile<Content>({ directory, loaders }: BundledFiles<Content>, id: string): Content {
  const loadFile = loaders[id];
  if (!loadFile)
    throw new Error(`${directory} has no file with id "${id}". Run npm run generate:index after adding one.`);
  return loadFile();
}
