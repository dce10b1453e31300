import { writeFileSync } from 'node:fs';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { operations } from '../src/operations.js';

const outputUrl = new URL('../openapi.json', import.meta.url);

writeFileSync(outputUrl, `${JSON.stringify(createOpenApiDocument(operations), null, 2)}\n`);
