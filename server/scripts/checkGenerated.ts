import { existsSync, readFileSync } from "node:fs";
import { buildGeneratedFiles } from "./generatedFiles.ts";

for (const { path, content } of await buildGeneratedFiles()) {
  if (existsSync(path) && readFileSync(path, "utf8") === content) continue;

  console.error(`${path} is out of date. Run "npm run generate" in server/.`);
  process.exitCode = 1;
}
