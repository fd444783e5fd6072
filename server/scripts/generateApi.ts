import { writeFile } from "node:fs/promises";

import { APP_TYPES_FILE, OPENAPI_FILE, renderAppTypes, renderOpenApiDocument } from "./apiFiles";

const openApiDocument = renderOpenApiDocument();
await writeFile(OPENAPI_FILE, openApiDocument);
await writeFile(APP_TYPES_FILE, await renderAppTypes(openApiDocument));
