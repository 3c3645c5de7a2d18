export { GS } from './gs1Elements.js';
export { gtinSpellings, hasCheckDigit, withCheckDigit } from './gtin.js';
export { codeVariants } from './keyboardLayouts.js';
export { gtinBeforeAddOn, readBarcode } from './readBarcode.js';
export { receiptCode } from './receiptCode.js';
export { checkScaleRules, readScaleLabel, SCALE_VALUES } from './scaleLabels.js';
