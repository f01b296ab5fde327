import { z } from 'zod';
import { parseTypedNumber } from '../text/typedNumber';

export const EQUIPMENT = [
    'rainwear',
    'warmClothes',
    'headlamp',
    'mapAndCompass',
    'firstAid',
    'battery',
    'emergencyFood',
    'shelter',
    'tent',
    'sleepingBag',
    'stove',
    'helmet',
    'rope',
    'crampons',
    'iceAxe',
    'avalancheKit',
    'radio',
    'bearBell',
] as const;

export const SEXES = ['male', 'female', 'unstated'] as const;
export const NOTICE_LIMITS = { members: 50, lineLength: 200, noteLength: 2000, age: 120 };

const line = z.string().max(NOTICE_LIMITS.lineLength).default('');
const note = z.string().max(NOTICE_LIMITS.noteLength).default('');

export const memberSchema = z.object({
    id: z.string(),
    name: line,
    age: line,
    sex: z.enum(SEXES).default('unstated'),
    phone: line,
    address: line,
    contactName: line,
    contactPhone: line,
});
export type Member = z.infer<typeof memberSchema>;

/** What a climbing notice (登山届) says of the people. It stays the same from hike to hike. */
export const partySchema = z.object({
    /** The leader comes first. */
    members: z
        .array(memberSchema)
        .min(1)
        .max(NOTICE_LIMITS.members)
        .prefault([{ id: 'leader' }]),
    club: line,
    insurance: line,
    equipment: z.array(z.enum(EQUIPMENT)).default([]),
    colours: line,
});
export type Party = z.infer<typeof partySchema>;

/** What it says of one route, and would be wrong on the notice for another. */
export const tripNotesSchema = z.object({ food: line, transport: line, escape: note, notes: note });
export type TripNotes = z.infer<typeof tripNotesSchema>;

export interface NoticeDetails {
    party: Party;
    trip: TripNotes;
}

/** Whole years, with or without 歳; null for anything else. */
export function parseAge(text: string): number | null {
    const age = parseTypedNumber(text.replace(/[歳才]\s*$/, ''));
    if (age === null || !Number.isInteger(age)) return null;
    return age >= 0 && age <= NOTICE_LIMITS.age ? age : null;
}

/** Only a name is required: whatever else is left empty can be written in by hand. */
export function faultyFields({ name, age }: Member): ('name' | 'age')[] {
    const faulty = { name: name.trim() === '', age: age.trim() !== '' && parseAge(age) === null };
    return (['name', 'age'] as const).filter((field) => faulty[field]);
}
