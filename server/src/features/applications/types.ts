export const APPLICATION_STATUSES = ["pending", "invited", "rejected"] as const;

export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];
