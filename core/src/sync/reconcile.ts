import { isNewer, isSameVersion, type Stamp, type Version } from './stamp';

/** The version that a device last sent or received. It is not `whole` while it is being sent. */
export interface Exchange extends Stamp {
    whole: boolean;
}

export interface SyncStep {
    /** `agree`: both sides hold this version already, as after restoring a backup. */
    action: 'send' | 'receive' | 'agree';
    version: Version;
}

const byId = <Each extends Stamp>(stamps: Each[]) => new Map(stamps.map((each) => [each.id, each]));

/** What makes a device and the cloud equal. An item that one side lacks is copied, never deleted. */
export function reconcile(local: Version[], remote: Version[], exchanges: Exchange[]): SyncStep[] {
    const [localById, remoteById, exchangeById] = [byId(local), byId(remote), byId(exchanges)];
    const steps: SyncStep[] = [];
    for (const version of local) {
        const theirs = remoteById.get(version.id);
        const exchange = exchangeById.get(version.id);
        if (isNewer(version, theirs)) {
            steps.push({ action: 'send', version });
        } else if (isSameVersion(version, theirs)) {
            if (!isSameVersion(version, exchange)) steps.push({ action: 'agree', version });
            else if (!exchange?.whole) steps.push({ action: 'send', version });
        }
    }
    for (const version of remote) {
        if (isNewer(version, localById.get(version.id))) steps.push({ action: 'receive', version });
    }
    return steps;
}

/** The queue is never stored, so it cannot be lost: it is whatever has changed since its exchange. */
export function unsent(local: Version[], exchanges: Exchange[]): Version[] {
    const sent = byId(exchanges.filter((exchange) => exchange.whole));
    return local.filter((version) => !isSameVersion(version, sent.get(version.id)));
}
