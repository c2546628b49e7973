// Parts of a tool's `inputSchema`. Each falls back to its default when the input is missing or has
// the wrong type, so that any stored record opens.
import * as v from 'valibot';

export function defineTextInput(defaultText = '') {
  return v.fallback(v.pipe(v.union([v.string(), v.number()]), v.transform(String)), defaultText);
}

/** The first of `choices` is the default. */
export function defineChoiceInput(choices) {
  return v.fallback(v.picklist(choices), choices[0]);
}
