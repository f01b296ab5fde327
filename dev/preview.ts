import { createNavigationContainerRef } from '@react-navigation/native';
import type { Routes } from '@yamashiori/app/src/routes';
import { createServices } from '@yamashiori/app/src/services/createServices';
import { once } from '@yamashiori/core/once';
import { openBrowserPhone } from './browser';

export const navigation = createNavigationContainerRef<Routes>();

export const openPreview = once(async () => {
    const phone = await openBrowserPhone();
    const preview = { phone, navigation, services: await createServices(phone) };
    // For the browser's console, and for browser tests to set a scene.
    Object.assign(window, { preview });
    return preview;
});

export const openServices = async () => (await openPreview()).services;

export type Preview = Awaited<ReturnType<typeof openPreview>>;
