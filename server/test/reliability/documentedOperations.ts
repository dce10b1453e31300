import openApiDocument from '../../openapi.json' with { type: 'json' };
import type { HttpMethod } from '../support/apiClient.js';

interface SchemaObject {
  $ref?: string;
  type?: string | string[];
  format?: string;
  anyOf?: SchemaObject[];
  properties?: Record<string, SchemaObject>;
}

interface OperationObject {
  operationId: string;
  security: Record<string, unknown>[];
  parameters?: { in: string; name: string }[];
  requestBody?: { content: Record<string, { schema: SchemaObject }> };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, SchemaObject> };
}

export type DocumentedOperation = ReturnType<typeof describeOperation>;

const document: OpenApiDocument = openApiDocument;

/** Read from openapi.json, so that the tests which walk it also cover every future route. */
export const documentedOperations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => describeOperation(path, method, operation)),
);

function describeOperation(path: string, method: string, operation: OperationObject) {
  const listParameters = (location: string) =>
    (operation.parameters ?? []).filter((item) => item.in === location).map(({ name }) => name);
  const bodyProperties = Object.entries(getBodySchema(operation)?.properties ?? {});
  return {
    operationId: operation.operationId,
    method: method as HttpMethod,
    path,
    securityScheme: Object.keys(operation.security[0] ?? {})[0],
    pathFields: listParameters('path'),
    queryFields: listParameters('query'),
    bodyFields: bodyProperties.map(([name]) => name),
    bodyIdFields: bodyProperties.filter(([, schema]) => isIdSchema(schema)).map(([name]) => name),
  };
}

function getBodySchema({ requestBody }: OperationObject): SchemaObject | undefined {
  const schema = requestBody?.content['application/json']?.schema;
  const componentName = schema?.$ref?.split('/').at(-1);
  return componentName === undefined ? schema : document.components.schemas[componentName];
}

function isIdSchema({ format, anyOf = [] }: SchemaObject): boolean {
  return format === 'uuid' || anyOf.some(isIdSchema);
}
