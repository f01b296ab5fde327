export type PermissionKind = 'location' | 'backgroundLocation' | 'notifications' | 'microphone';

/** Once `denied`, the system shows no more prompts: only its Settings can change it. */
export type PermissionState = 'granted' | 'askable' | 'denied';

export interface Access extends Record<PermissionKind, PermissionState> {
    /** False when the hiker has allowed only an approximate location. */
    precise: boolean;
    /** The phone's own location switch. */
    locationOn: boolean;
}

export interface Permissions {
    read(): Promise<Access>;
    request(kind: PermissionKind): Promise<void>;
    openSettings(): Promise<void>;
}
