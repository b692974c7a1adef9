import type * as v from 'valibot';

/** Returns a function that copies the fields of `schema` from a larger object, without validation. */
export const createFieldPicker = <
  Schema extends v.ObjectSchema<v.ObjectEntries, undefined>,
>(
  schema: Schema,
) => {
  type Fields = v.InferOutput<Schema>;
  const names = Object.keys(schema.entries) as (keyof Fields)[];
  return (source: Fields): Fields => {
    const fields = {} as Fields;
    for (const name of names) {
      fields[name] = source[name];
    }
    return fields;
  };
};
