/** Ukrainian data also reads Russian names. */
export const FOREIGN_LANGUAGES = ['kor', 'jpn', 'chi_sim', 'chi_tra', 'ukr', 'ara'] as const;
export type ForeignLanguage = (typeof FOREIGN_LANGUAGES)[number];
export type Language = 'eng' | ForeignLanguage;

const SCRIPT_PATTERNS: Record<ForeignLanguage, RegExp> = {
  kor: /\p{sc=Hang}/u,
  jpn: /[\p{sc=Hira}\p{sc=Kana}\p{sc=Hani}]/u,
  chi_sim: /\p{sc=Hani}/u,
  chi_tra: /\p{sc=Hani}/u,
  ukr: /\p{sc=Cyrl}/u,
  ara: /\p{sc=Arab}/u,
};

export function usesScript(text: string, language: ForeignLanguage): boolean {
  return SCRIPT_PATTERNS[language].test(text);
}
