export interface Clock {
    /** Milliseconds since 1970. */
    now(): number;
}

export interface Ids {
    uuid(): string;
}

export interface Connectivity {
    isOnline(): Promise<boolean>;
    /** Returns the function that ends the subscription. */
    onChange(listener: (online: boolean) => void): () => void;
}

export interface Locale {
    /** The phone's language as a code such as `ja`. */
    languageCode(): string | null;
}
