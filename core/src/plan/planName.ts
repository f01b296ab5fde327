import { Refusal } from '../refusal';
import { MAX_NAME_LENGTH } from './model';

/** The name without the space around it. Its length counts characters, so 𠮷 is one. */
export function checkedPlanName(typed: string): string {
    const name = typed.trim();
    const { length } = [...name];
    if (length === 0) throw new Refusal('planning.errors.nameEmpty');
    if (length > MAX_NAME_LENGTH) {
        throw new Refusal('planning.errors.nameTooLong', { max: MAX_NAME_LENGTH, length });
    }
    return name;
}
