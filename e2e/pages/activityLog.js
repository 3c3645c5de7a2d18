export const logEntries = (page, text) => page.getByTestId('log-entry').filter({ hasText: text });

/** Picks `choice` in the filter named `label`. */
export const filterLog = async (page, label, choice) => {
  await page.getByRole('button', { name: new RegExp(`^${label},`) }).click();
  await page.getByRole('dialog').getByRole('button', { name: choice, exact: true }).click();
};
