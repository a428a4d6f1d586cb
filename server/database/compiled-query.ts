import { type Compilable, type CompiledQuery, type RawBuilder, sql } from 'kysely';
import type { Database } from './database';

/** Returns a placeholder for the parameter `name`, which gets its value when the query runs. */
export type Bind<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

class Placeholder<Values> {
  constructor(readonly name: keyof Values) {}
}

/**
 * Returns a function that runs the query and resolves to its rows. Building a query costs more CPU
 * than running it, so `buildQuery` is called only once.
 */
export function compileQuery<Values, Row>(
  buildQuery: (database: Database, bind: Bind<Values>) => Compilable<Row>
): (database: Database, values: Values) => Promise<Row[]> {
  const bind: Bind<Values> = (name) => sql.val(new Placeholder<Values>(name)).$castTo();
  let template: CompiledQuery<Row> | undefined;
  return async (database, values) => {
    template ??= buildQuery(database, bind).compile();
    const parameters = template.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter
    );
    const { rows } = await database.executeQuery<Row>({ ...template, parameters });
    return rows;
  };
}
