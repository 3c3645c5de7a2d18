/** On a phone, the app's files are its own and the system never evicts them. */
export const claimStorage = async () => {};
