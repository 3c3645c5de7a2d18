// The three ways to write GS1 data, each turned into a list of [application identifier, value].
import gs1 from 'gs1-barcode-parser-mod';

export const GS = '\u001d';

// Well past a run of fixed-length fields and one variable field, which is all that fits between separators.
const LONGEST_RUN = 200;

// The parser throws away a whole run over one bad field, so the run is cut back until it reads.
const readRun = (run) => {
  for (let length = Math.min(run.length, LONGEST_RUN); length > 2; length -= 1) {
    try {
      return gs1.parseBarcode(run.slice(0, length)).parsedCodeItems.map(({ ai, raw }) => [ai, raw]);
    } catch {
      continue;
    }
  }
  // A key that is cut short must still be seen, to be called a misread.
  return /^0[012]/.test(run) ? [[run.slice(0, 2), '']] : [];
};

export const fromElementString = (text) => text.split(GS).flatMap(readRun);

const inPairs = (parts) =>
  parts.flatMap((part, place) => (place % 2 ? [] : [[part, parts[place + 1] ?? '']]));

export const fromBrackets = (text) => {
  const parts = text
    .split(GS)
    .join('')
    .split(/\((\d{2,4})\)/);
  return inPairs(parts.slice(1));
};

const unescape = (value = '') => {
  try {
    return decodeURIComponent(value);
  } catch {
    return '';
  }
};

/** Undefined for an ordinary web address. Hermes has no whole `URL`, hence the patterns. */
export const fromDigitalLink = (text) => {
  const [, path, query = ''] = /^https?:\/\/[^/?#]+([^?#]*)(?:\?([^#]*))?/i.exec(text) ?? [];
  const start = path?.search(/\/0[01]\/\d{8,}(\/|$)/) ?? -1;
  if (start < 0) return undefined;
  return [
    ...inPairs(path.slice(start + 1).split('/')),
    ...query.split('&').map((pair) => pair.split('=')),
  ].map(([ai, value]) => [ai, unescape(value)]);
};
