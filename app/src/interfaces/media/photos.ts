/** `limited` is a selection of photos that the hiker has allowed. */
export type PhotoAccess = 'all' | 'limited' | 'denied' | 'unasked';

export interface LibraryPhoto {
    id: string;
    takenAt: number | null;
}

export interface LibraryPage {
    offset: number;
    limit: number;
    /** From the first instant up to, but not including, the second. */
    taken?: [from: number, to: number];
}

/** The phone's photo library. */
export interface PhotoLibrary {
    access(): Promise<PhotoAccess>;
    requestAccess(): Promise<PhotoAccess>;
    /** Under limited access, lets the hiker change the selection. iOS does not wait for them. */
    chooseMore(): Promise<void>;
    onChange(listener: () => void): void;
    /** Oldest first. */
    page(page: LibraryPage): Promise<LibraryPhoto[]>;
    /** `unredacted` asks for the original file: slower, but Android may hide positions otherwise. */
    positionOf(id: string, unredacted: boolean): Promise<{ lat: number; lon: number } | null>;
    /** An address that an image view and the encoder can open. */
    uriOf(id: string): Promise<string>;
}

export interface PickedPhoto {
    uri: string;
    /** EXIF's `DateTimeOriginal` and `OffsetTimeOriginal`, where the file has them. */
    exifTime?: string;
    exifOffset?: string;
}

/** The system's own picker, which needs no permission. */
export interface PhotoPicker {
    /** None when the hiker cancels. */
    pick(): Promise<PickedPhoto[]>;
    /** Deletes the copy that the picker made, which is full size and holds its position. */
    discard(uri: string): void;
}

export interface PhotoEncoder {
    /** Encodes the upright pixels afresh, scaled down if their longer side is over `mostPixels`. */
    toJpeg(uri: string, mostPixels: number): Promise<Uint8Array>;
}
