export type SpaceProgress =
  { status: "loading" } | { status: "locked"; activeDayCount: number } | { status: "unlocked" };
