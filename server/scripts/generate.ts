import { writeFile } from "node:fs/promises";
import { buildGeneratedFiles } from "./generatedFiles.ts";

for (const { path, content } of await buildGeneratedFiles()) {
  await writeFile(path, content);
  console.log(`Wrote ${path}`);
}
