import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

/** Returns the entries of `fields` whose values differ from those in `original`. */
export const getChangedFields = <Fields extends object>(
  original: NoInfer<Fields>,
  fields: Fields,
): Partial<Fields> =>
  pickBy(
    fields,
    (value, name) => !isEqual(value, original[name as keyof Fields]),
  );
