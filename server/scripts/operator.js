// A development checkout runs the source with the development defaults. A production install runs the build.
import { existsSync } from "node:fs";

if (existsSync("dev/operator.ts") && existsSync("node_modules/tsx")) {
  const { register } = await import("tsx/esm/api");
  register();
  await import("../dev/operator.ts");
} else {
  await import("../dist/cli/operator.js");
}
