import { fileURLToPath } from "node:url";
import generateTypes, { astToString, COMMENT_HEADER } from "openapi-typescript";
import ts from "typescript";
import { SPORTS } from "../src/features/sports/catalogue.ts";
import { serializeSport } from "../src/features/sports/schemas.ts";
import { createOpenApiDocument } from "../src/http/openApi.ts";
import { ROUTES } from "../src/http/routeList.ts";

type GeneratedFile = { path: string; content: string };

/** Builds the OpenAPI document, and the app's API types and sports list, in memory. */
export async function buildGeneratedFiles(): Promise<GeneratedFile[]> {
  const openApiJson = formatJson(createOpenApiDocument(ROUTES));
  const types = await generateTypes(openApiJson, {
    transform: (schema) => (schema.format === "binary" ? ts.factory.createTypeReferenceNode("Uint8Array") : undefined),
  });

  return [
    { path: resolvePath("../openapi.json"), content: openApiJson },
    { path: resolvePath("../../api/generated/schema.ts"), content: COMMENT_HEADER + astToString(types) },
    { path: resolvePath("../../api/generated/sports.json"), content: formatJson(SPORTS.map(serializeSport)) },
  ];
}

function formatJson(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}
