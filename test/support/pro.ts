import type { Hiker } from './hiker';

export const upgradeSheet = (hiker: Hiker) =>
    hiker.page.getByRole('dialog', { name: 'Yamashiori Pro' });
