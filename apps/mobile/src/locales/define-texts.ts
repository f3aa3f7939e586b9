/** Makes a text that is missing in either language a type error. */
export const defineTexts = <Texts>(texts: { en: Texts; nl: NoInfer<Texts> }) => texts;
