// Unpacks Debian's Trytons where they are missing, and builds the test company ahead of the tests that use it.
import { prepareTryton } from './tryton.js';
import { installTryton, SERIES } from './tryton/install.js';

// In turn, since apt may have to install their libraries.
for (const series of SERIES) await installTryton(series);
await Promise.all(SERIES.map(prepareTryton));
