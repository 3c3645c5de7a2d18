export const logEntries = (page, text) => page.getByTestId('log-entry').filter({ hasText: text });

/** Picks a choice in the filter named `label`, after its group if it has one. */
export const filterLog = async (page, label, ...path) => {
  await page.getByRole('button', { name: new RegExp(`^${label},`) }).click();
  for (const name of path) await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
};
