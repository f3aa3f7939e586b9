import { hash } from 'node:crypto';
import { raw, type Sql } from 'sql-template-tag';

/** The argument of `Queries.prepared`. Without a `name`, one is derived from `text` on every call. */
export interface PreparedQuery {
  name?: string;
  text: string;
  values: unknown[];
}

/** Returns the placeholder of a named parameter, such as `$1`. A name always gets the same placeholder. */
export type GetPlaceholder<Parameters> = (parameterName: keyof Parameters) => Sql;

export type Statement<Parameters> = (parameters: Parameters) => PreparedQuery;

export const getStatementName = (text: string) => hash('sha1', text);

/** Composes and names a query once, so that each request only binds its parameters. */
export function defineStatement<Parameters>(
  buildQuery: (getPlaceholder: GetPlaceholder<Parameters>) => Sql,
): Statement<Parameters> {
  const parameterNames: (keyof Parameters)[] = [];
  const { text, values } = buildQuery((parameterName) => {
    if (!parameterNames.includes(parameterName)) parameterNames.push(parameterName);
    return raw(`$${parameterNames.indexOf(parameterName) + 1}`);
  });
  if (values.length > 0) {
    throw new Error(
      `buildQuery interpolated ${values.length} values, expected only placeholders and raw SQL`,
    );
  }
  const name = getStatementName(text);
  return (parameters) => ({
    name,
    text,
    values: parameterNames.map((parameterName) => parameters[parameterName]),
  });
}
