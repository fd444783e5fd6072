import { runExpoProgram, type Platform } from "./expoCli";

type ExpoResolution = {
  modules: { pods?: { podspecDir: string }[]; projects?: { sourceDir: string }[] }[];
};

type ReactNativeLibrary = {
  podspecPath?: string;
  sourceDir?: string;
  isPureCxxDependency?: boolean;
  cmakeListsPath?: string;
  cxxModuleCMakeListsPath?: string;
};

type ReactNativeConfig = {
  dependencies: Record<string, { platforms: Record<Platform, ReactNativeLibrary> }>;
};

/** Returns every podspec, Gradle project and CMake path that autolinking adds to the platform's build. */
export function findLinkedPaths(projectRoot: string, platform: Platform): string[] {
  function runAutolinking(command: string, platformName: string) {
    const args = [command, "--platform", platformName, "--json"];
    return JSON.parse(runExpoProgram("expo-modules-autolinking", args, projectRoot));
  }

  const { modules }: ExpoResolution = runAutolinking("resolve", platform === "ios" ? "apple" : platform);
  const { dependencies }: ReactNativeConfig = runAutolinking("react-native-config", platform);
  return [
    ...modules.flatMap(({ pods = [] }) => pods.map((pod) => pod.podspecDir)),
    ...modules.flatMap(({ projects = [] }) => projects.map((project) => project.sourceDir)),
    ...Object.values(dependencies).flatMap(({ platforms }) => getLibraryPaths(platforms[platform])),
  ];
}

function getLibraryPaths(library: ReactNativeLibrary): string[] {
  // A library with a Gradle project generates its CMake files only during the build.
  const cmakePaths = library.isPureCxxDependency
    ? [library.cmakeListsPath, library.cxxModuleCMakeListsPath]
    : [];
  return [library.podspecPath, library.sourceDir, ...cmakePaths].filter(
    (linkedPath) => linkedPath !== undefined,
  );
}
