/**
 * The languages of one group share a worker, which takes about 70 MB. A switch takes 30 ms in the first group and
 * 150 ms in the last. Ukrainian data also reads Russian names.
 */
export const LANGUAGE_GROUPS = [['kor', 'ukr', 'ara'], ['jpn'], ['chi_sim', 'chi_tra']] as const;
export const FOREIGN_LANGUAGES = LANGUAGE_GROUPS.flat();
export type ForeignLanguage = (typeof FOREIGN_LANGUAGES)[number];
export type Language = 'eng' | ForeignLanguage;

const SCRIPT_PATTERNS: Record<ForeignLanguage, RegExp> = {
  kor: /[가-힣]/u,
  jpn: /[\p{sc=Hira}\p{sc=Kana}\p{sc=Hani}]/u,
  chi_sim: /\p{sc=Hani}/u,
  chi_tra: /\p{sc=Hani}/u,
  ukr: /\p{sc=Cyrl}/u,
  ara: /\p{sc=Arab}/u,
};

export function usesScript(text: string, language: ForeignLanguage): boolean {
  return SCRIPT_PATTERNS[language].test(text);
}
