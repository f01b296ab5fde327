export type Language = 'ja' | 'en';

/** Japanese has no singular, so it leaves out English's `_one` forms. */
type Translated<Texts> = {
    [Key in keyof Texts as Key extends `${string}_one` ? never : Key]: Texts[Key] extends string
        ? string
        : Translated<Texts[Key]>;
};

/** A feature's texts in both languages. A key missing from either is a type error. */
export function bilingual<Texts extends object>(en: Texts, ja: NoInfer<Translated<Texts>>) {
    return { en, ja };
}
