export const HIKE_ACTIONS = [
    'summit',
    'descent',
    'extend',
    'mute',
    'night',
    'resume',
    'savePower',
] as const;
export type HikeAction = (typeof HIKE_ACTIONS)[number];

/** A button that works without unlocking the phone. */
export interface ActionButton {
    action: HikeAction;
    title: string;
}

/** A notification. A later one with the same id replaces it. */
export interface Note {
    id: string;
    title: string;
    body: string;
    buttons: ActionButton[];
}

export interface Notifier {
    show(note: Note): Promise<void>;
    /** The system shows it at that time, even if the app has died. */
    schedule(note: Note, at: number): Promise<void>;
    /** Takes a note away, whether it is showing or scheduled. */
    withdraw(id: string): Promise<void>;
}

export interface Voice {
    /** Speaks on a silent or locked phone, or failing that sounds a tone. Settles when it ends. */
    say(text: string, language: string): Promise<void>;
}

export interface Vibrator {
    /** Long enough to be felt in a pocket. */
    alert(): Promise<void>;
    /** A tap that confirms a button on the screen. */
    confirm(): Promise<void>;
}

/** Finished strings, since the lock screen is drawn outside the app. */
export interface LiveDisplay {
    title: string;
    distance: string;
    elapsed: string;
    startedAt: number;
    /** The next arrival, or what the hiker most needs to know. */
    status: string;
    /** The summit or descent last recorded. */
    confirmation: string | null;
    buttons: ActionButton[];
}

export interface LockScreen {
    /** iOS starts a display only with the app in front, and ends one after eight hours. */
    begin(display: LiveDisplay): Promise<void>;
    update(display: LiveDisplay): Promise<void>;
    end(): Promise<void>;
}
