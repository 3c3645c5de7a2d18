// The one way to write a manager's list and form. docs/development.md has an example.
export { default as ListScreen } from './ListScreen';
export { default as RecordForm } from './RecordForm';
export { optionsOf, percentage } from './options.js';
export { usePanes } from './panes';
export { useManaged, useStoreUrl } from './useManaged';
