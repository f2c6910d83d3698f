const INNERMOST_PACKAGE = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;

/** The installed packages that hold these paths, as folders from the project's root. */
export function packageFolders(paths: string[]): string[] {
  return [...new Set(paths.flatMap((path) => INNERMOST_PACKAGE.exec(path)?.[0] ?? []))];
}
