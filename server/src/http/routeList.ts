import { accountRoutes } from "../features/accounts/routes.ts";
import { applicationRoutes } from "../features/applications/routes.ts";
import { authRoutes } from "../features/auth/routes.ts";
import { entryRoutes } from "../features/entries/routes.ts";
import { healthRoutes } from "../features/health/routes.ts";
import { membershipRoutes } from "../features/membership/routes.ts";
import { sportRoutes } from "../features/sports/routes.ts";
import { synthesisRoutes } from "../features/syntheses/routes.ts";
import type { Route } from "./route.ts";

export const ROUTES: Route[] = [
  ...authRoutes,
  ...accountRoutes,
  ...applicationRoutes,
  ...membershipRoutes,
  ...entryRoutes,
  ...synthesisRoutes,
  ...sportRoutes,
  ...healthRoutes,
];
