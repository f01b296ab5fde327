export interface MemoRecorder {
    start(): Promise<void>;
    /** Leaves the audio at `path` in the app's folder. */
    stop(path: string): Promise<{ durationMs: number }>;
}

export interface MemoPlayer {
    /** Stops whatever is playing first. Settles when this memo ends or is stopped. */
    play(uri: string): Promise<void>;
    stop(): void;
}

export interface Transcriber {
    /** Null unless the words were recognised on the phone itself. */
    transcribe(uri: string): Promise<string | null>;
    /** Has the system offer its language's offline model. False if there is none to fetch. */
    offerModel(): Promise<boolean>;
}
