import { once } from '@yamashiori/core/once';
import { Paths } from 'expo-file-system';
import { createUnbackedFolder } from '../offlineFolder';

export const createMapsFolder = once(() => createUnbackedFolder('maps'));

/** A `file://` address for a path with braces, which the file system's own joining would escape. */
export const templateUri = (path: string) => `${Paths.document.uri.replace(/\/$/, '')}/${path}`;
