import { escapeHtml } from '../../../../../rules/index.js';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

/** Markup that a library drew, which `markup` takes as it is. */
export const drawn = (text) => new Markup(text);

const spell = (value) => {
  if (Array.isArray(value)) return value.map(spell).join('');
  if (value instanceof Markup) return value.text;
  return value || value === 0 ? escapeHtml(String(value)) : '';
};

/** A template whose values stay text, unless they are markup themselves. */
export const markup = (parts, ...values) =>
  drawn(parts.map((part, index) => part + spell(values[index])).join(''));

export const page = ({ language, title, style }, body) =>
  markup`<!doctype html><html lang="${language}"><head><meta charset="utf-8"><title>${title}</title>
<style>*{box-sizing:border-box}body{margin:0;font-family:sans-serif;color:#000;background:#fff}${drawn(style)}</style>
</head><body>${body}</body></html>`.text;
