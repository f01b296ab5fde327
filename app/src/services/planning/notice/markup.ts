import { escapeMarkup } from '@yamashiori/core/text/markup';

export interface Markup {
    source: string;
}

export type Content = Markup | string | number | null | false | Content[];

function write(content: Content): string {
    if (content === null || content === false) return '';
    if (Array.isArray(content)) return content.map(write).join('');
    return typeof content === 'object' ? content.source : escapeMarkup(String(content));
}

/** A template in which every value is escaped, unless it is itself the result of one. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Markup {
    return { source: parts.map((part, index) => part + write(values[index] ?? null)).join('') };
}
