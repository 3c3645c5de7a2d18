/** The name of a column's field, which is the product form's where that has one. */
export const fieldName = (t, field) => t([`imports.fields.${field}`, `products.fields.${field}`]);
