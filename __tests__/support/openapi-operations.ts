/** Lists `schema` and every property below it, each with the keys that lead to it. */
function listFields(schema, keys, isRequired) {
  const nestedFields = Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
    listFields(property, [...keys, name], schema.required?.includes(name) ?? false)
  );
  const types = (schema.anyOf ?? [schema]).flatMap(({ type }) => type);
  return [{ keys, name: keys.at(-1), types, options: schema.enum, isRequired }, ...nestedFields];
}

/** Lists the operations of an OpenAPI document. A field's first key is path, query or body. */
export function listOperations(document) {
  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [], requestBody }]) => {
      const fields = parameters.flatMap((parameter) =>
        listFields(parameter.schema, [parameter.in, parameter.name], parameter.required)
      );
      const bodySchema = requestBody?.content['application/json'].schema;
      if (bodySchema) fields.push(...listFields(bodySchema, ['body'], true));
      return { method: method.toUpperCase(), path, fields };
    })
  );
}

/** Returns a copy of `input` with `value` at `keys`. */
export function replaceField(input, [key, ...nestedKeys], value) {
  return {
    ...input,
    [key]: nestedKeys.length ? replaceField(input?.[key], nestedKeys, value) : value,
  };
}

/** Returns the arguments of `sendRequest` for `input`, which is `{path, query, body}`. */
export function encodeInput(operation, { path, query = {}, body }) {
  const pathname = operation.path.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(path[name].toWellFormed())
  );
  const queryEntries = Object.entries(query).filter(([, value]) => value !== undefined);
  return [operation.method, `${pathname}?${new URLSearchParams(queryEntries)}`, body];
}
