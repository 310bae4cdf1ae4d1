const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };
const SPECIAL_CHARACTERS = /[&<>"']/g;

class HtmlFragment {
  constructor(markup) {
    this.markup = markup;
  }

  toString() {
    return this.markup;
  }
}

function serializeValue(value) {
  if (value instanceof HtmlFragment) return value.markup;
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  if (value === null || value === undefined || value === false) return "";
  return String(value).replace(SPECIAL_CHARACTERS, (character) => ENTITIES[character]);
}

/**
 * Template tag that escapes every interpolated value except the fragments that it returned itself.
 * Arrays are concatenated; null, undefined and false produce no output.
 */
export function html(strings, ...values) {
  let markup = strings[0];
  for (let index = 0; index < values.length; index += 1) {
    markup += serializeValue(values[index]) + strings[index + 1];
  }
  return new HtmlFragment(markup);
}

/** Template tag for a style sheet. Values are not escaped, so they must be constants and never user input. */
export function styleSheet(strings, ...values) {
  return new HtmlFragment(String.raw(strings, ...values));
}
