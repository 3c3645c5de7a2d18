export const announceLanguage = (language) => {
  document.documentElement.lang = language;
};
