/** A record with one field for each name: `fieldsFor(['min'], 'C', …)` has `minC`. */
export const fieldsFor = <Name extends string, Suffix extends string, Value>(
  names: readonly Name[],
  suffix: Suffix,
  valueOf: (name: Name) => Value,
): Record<`${Name}${Suffix}`, Value> => {
  const fields: Record<string, Value> = {};
  for (const name of names) {
    fields[name + suffix] = valueOf(name);
  }
  return fields;
};
