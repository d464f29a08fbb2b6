const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value == null || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ESCAPES[character]);
}

/** A template tag that escapes every interpolated value except nested markup. */
export function markup(strings, ...values) {
  return new Markup(strings.map((text, index) => text + renderValue(values[index])).join(''));
}

/** For the app's own constants only, never for user input. */
export function trustMarkup(text) {
  return new Markup(text);
}
