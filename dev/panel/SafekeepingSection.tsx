import type { Preview } from '../preview';
import { PURCHASE_OUTCOMES } from '../standins/safekeeping/testBilling';
import { Section, Switches, useObserved } from './controls';

export function SafekeepingSection({ phone: { billing, syncStore }, services }: Preview) {
    const { outcome } = useObserved(billing.state);
    return (
        <Section title="Store and cloud">
            <label>
                Purchase outcome{' '}
                <select
                    value={outcome}
                    onChange={({ target }) =>
                        billing.state.set({ outcome: PURCHASE_OUTCOMES[target.selectedIndex] })
                    }
                >
                    {PURCHASE_OUTCOMES.map((each) => (
                        <option key={each}>{each}</option>
                    ))}
                </select>
            </label>
            <Switches state={billing.state} labels={{ paid: 'The store account has paid' }} />
            <button onClick={() => void services.storage.entitlement.clear()}>
                Forget Pro on this phone
            </button>
            <Switches
                state={syncStore.state}
                labels={{
                    refusing: 'Cloud refuses',
                    silent: 'Cloud never answers',
                    cutsWrites: 'Uploads are cut off',
                    cutsReads: 'Downloads are cut off',
                }}
            />
        </Section>
    );
}
