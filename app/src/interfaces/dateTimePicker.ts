import type { ReactNode } from 'react';

export interface DateTimePickerProps {
    /** A date is `YYYY-MM-DD` and a time `HH:mm`. Neither has a zone. */
    mode: 'date' | 'time';
    value: string;
    label: string;
    language: string;
    dark: boolean;
    onChange(value: string): void;
    /** Draws the app's own field, for a picker that opens as a dialog when `open` is called. */
    renderField(open: () => void): ReactNode;
}
