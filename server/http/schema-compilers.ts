import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Server } from './server-context';

/** Compiles each route's zod schemas ahead of time. */
export function registerSchemaCompilers(server: Server): void {
  server.setValidatorCompiler<z.ZodType>((route) =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) })
  );
  // The type provider's serializer calls `encode`, which zod does not compile. `parse` likewise
  // strips every field that the response schema does not declare.
  server.setSerializerCompiler<z.ZodType>((route) => {
    const schema = z.compile(route.schema);
    return (response) => JSON.stringify(schema.parse(response));
  });
}
