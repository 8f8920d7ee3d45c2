// Expo CLI writes each source as a path from the project root, with a leading slash.
const ENTRY_SOURCE = '/index.js';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|server)\//;

/** Throws unless the `sources` of a bundle's source map are free of development files. */
export const checkBundleSources = (sources: string[]): void => {
  // Without this check, a change in the path format would let every bundle pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The source map does not list ${ENTRY_SOURCE}`);
  }

  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The release bundle contains development files: ${developmentSources.join(', ')}`,
    );
  }
};
