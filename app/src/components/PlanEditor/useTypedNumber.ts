import { useState } from 'react';

interface TypedNumber {
    value: number;
    show(value: number): string;
    /** Null refuses the text. */
    parse(text: string): number | null;
    onChange(value: number): void;
}

/**
 * Runs a number field that takes effect as it is typed in. Refused text stays in the field, and
 * the number goes back to what it was, so that "9999" does not leave 999 behind.
 */
export function useTypedNumber({ value, show, parse, onChange }: TypedNumber) {
    const [typed, setTyped] = useState<{ text: string; before: number; sent: number } | null>(null);
    const refused = typed !== null && parse(typed.text) === null;
    return {
        refused,
        /** Sets the number by other means than typing. */
        set(next: number) {
            setTyped(null);
            onChange(next);
        },
        input: {
            value: typed?.text ?? show(value),
            selectTextOnFocus: true,
            returnKeyType: 'done' as const,
            onChangeText(text: string) {
                const { before, sent } = typed ?? { before: value, sent: value };
                const next = parse(text) ?? before;
                setTyped({ text, before, sent: next });
                if (next !== sent) onChange(next);
            },
            onBlur() {
                if (!refused) setTyped(null);
            },
        },
    };
}
