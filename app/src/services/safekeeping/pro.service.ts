import { once } from '@yamashiori/core/once';
import { Refusal } from '@yamashiori/core/refusal';
import type { Entitlement } from '../../interfaces/entitlement';
import type { Base } from '../base';
import type { LogbookServices } from '../logbook';

/** Only a confirmed refund revokes Pro: never an error, being offline or a signed-out store. */
export function createProService({ adapters, storage, events, records }: Base & LogbookServices) {
    const { billing, connectivity } = adapters;
    const report = (problem: unknown) => events.emit('problem', problem);
    const isOwned = async () => (await storage.entitlement.read())?.pro === true;

    async function grant(entitlement: Entitlement): Promise<void> {
        if (!entitlement.pro) return;
        if (!(await isOwned())) await storage.entitlement.update(() => entitlement);
        await records.promoteDrafts();
        // If this fails, the next look at what the store holds repeats it.
        await billing.acknowledge().catch(() => undefined);
    }

    async function askStore<Answer>(ask: () => Promise<Answer>): Promise<Answer> {
        try {
            return await ask();
        } catch {
            const online = await connectivity.isOnline();
            throw new Refusal(`safekeeping.errors.${online ? 'storeFailed' : 'storeOffline'}`);
        }
    }

    const listen = once(async () =>
        billing.onPurchased((entitlement) => void grant(entitlement).catch(report))
    );

    async function revokeIfRefunded(): Promise<void> {
        const receiptId = (await storage.entitlement.read())?.receiptId;
        if (!receiptId) return;
        const isRefunded = await billing.isRefunded(receiptId).catch(() => false);
        if (isRefunded) await storage.entitlement.clear();
    }

    /** Applies a purchase or refund that completed while the app was closed, or on another phone. */
    async function syncEntitlement(): Promise<void> {
        const entitlement = await listen()
            .then(() => billing.owned())
            .catch(() => null);
        if (!entitlement) return;
        await (entitlement.pro ? grant(entitlement) : revokeIfRefunded());
    }
    events.on('foreground', () => void syncEntitlement().catch(report));

    return {
        isOwned,
        price: () => askStore(() => billing.price()),
        async buy(): Promise<'bought' | 'cancelled' | 'pending'> {
            const outcome = await askStore(() => billing.purchasePro());
            if (typeof outcome === 'string') return outcome;
            await grant(outcome);
            return 'bought';
        },
        async restore(): Promise<void> {
            const entitlement = await askStore(() => billing.restore());
            if (!entitlement.pro) throw new Refusal('safekeeping.errors.nothingToRestore');
            await grant(entitlement);
        },
    };
}
