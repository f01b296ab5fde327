import type { Access, PermissionKind } from '../../interfaces/hike/permissions';

export interface AccessNeed {
    kind: Exclude<PermissionKind, 'microphone'>;
    /** Null when nothing is missing. */
    lack: 'locationOff' | 'approximate' | `${AccessNeed['kind']}Why` | null;
    remedy: 'allow' | 'settings';
}

/** What a hike needs of the phone, most important first. */
export function accessNeeds(access: Access): AccessNeed[] {
    const need = (kind: AccessNeed['kind'], otherwise: AccessNeed['lack'] = null): AccessNeed => ({
        kind,
        lack: access[kind] === 'granted' ? otherwise : `${kind}Why`,
        remedy: access[kind] === 'askable' ? 'allow' : 'settings',
    });
    const rough = access.precise ? null : 'approximate';
    return [
        need('location', access.locationOn ? rough : 'locationOff'),
        // The system offers "Always" only after "While using".
        ...(access.location === 'granted' ? [need('backgroundLocation')] : []),
        need('notifications'),
    ];
}
