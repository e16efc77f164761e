const PATHS = "shelftrail.trail";
const WRITTEN_AT = "shelftrail.trail.address";

function isReload() {
  const [visit] = performance.getEntriesByType("navigation") as PerformanceNavigationTiming[];
  return visit?.type === "reload";
}

/** The paths of the open screens, lowest first. A browser's tab keeps them across a reload. */
export const trail = {
  read: () => sessionStorage.getItem(PATHS)?.split("\n") ?? [],
  write(paths: string[]) {
    sessionStorage.setItem(PATHS, paths.join("\n"));
    sessionStorage.setItem(WRITTEN_AT, location.href);
  },
  /** The browser goes back a moment after a screen closes. A reload in between has that screen's address. */
  isAheadOfAddress: () => isReload() && sessionStorage.getItem(WRITTEN_AT) === location.href,
};
