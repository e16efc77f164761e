export const deviceLanguages = () => navigator.languages;
