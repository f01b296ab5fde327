import type { Language } from '../../../locales/bilingual';
import { wordingFor, type Wording } from '../../../locales/wording';
import { html, type Markup } from './markup';

/** The police read the notice, so it is always Japanese and metric. English is set beside that. */
export function noticeVoice(language: Language) {
    const japanese = wordingFor('ja', 'metric');
    const second = wordingFor(language, 'metric');
    return {
        japanese,
        say(phrase: (wording: Wording) => string): Markup {
            const [main, beside] = [japanese, second].map(phrase);
            return html`${main}${beside !== main && html` <small lang="${language}">${beside}</small>`}`;
        },
    };
}

export type Voice = ReturnType<typeof noticeVoice>;
