import { CLIMB, DISTANCE, DURATION } from '../formats/csv/quantities';
import { parseTypedNumber } from '../text/typedNumber';
import type { HikeFacts } from './facts';
import type { RecordMountain } from './model';

export type FigureField = 'distance' | 'gain' | 'loss' | 'hours' | 'minutes';

/** A record as its editor holds it, with figures as typed and in the hiker's units. */
export interface RecordForm extends Record<FigureField, string> {
    date: string;
    name: string;
    note: string;
    mountains: RecordMountain[];
}

export type FormErrors = Partial<Record<FigureField | 'date', 'notNumber' | 'tooLarge' | 'future'>>;

/** The metres in one unit of each sort. */
interface FormUnits {
    distanceM: number;
    heightM: number;
}

export function formOf(facts: Omit<HikeFacts, 'source'>, units: FormUnits): RecordForm {
    const typed = (value: number | null, unit: number, decimals = 0) =>
        value === null ? '' : String(Number((value / unit).toFixed(decimals)));
    const minutes = facts.movingMin === null ? null : Math.round(facts.movingMin);
    return {
        date: facts.date,
        name: facts.name ?? '',
        note: facts.note,
        mountains: facts.mountains,
        distance: typed(facts.distanceM, units.distanceM, 2),
        gain: typed(facts.gainM, units.heightM),
        loss: typed(facts.lossM, units.heightM),
        hours: minutes === null ? '' : String(Math.floor(minutes / 60)),
        minutes: minutes === null ? '' : String(minutes % 60),
    };
}

/** Only what was edited is in `change`, so that showing a figure rounded never rounds it. */
export function readForm(form: RecordForm, initial: RecordForm, units: FormUnits, today: string) {
    const errors: FormErrors = {};
    const edited = (field: keyof RecordForm) => form[field] !== initial[field];
    function figure(field: FigureField, unit: number, most: number): number | null {
        if (form[field].trim() === '') return null;
        const value = parseTypedNumber(form[field]) ?? -1;
        if (value < 0) errors[field] = 'notNumber';
        else if (value * unit > most) errors[field] = 'tooLarge';
        return Math.round(value * unit);
    }

    const change: Partial<HikeFacts> = {};
    if (edited('date')) change.date = form.date;
    if (edited('date') && form.date > today) errors.date = 'future';
    if (edited('name')) change.name = form.name.trim() || null;
    if (edited('note')) change.note = form.note.trim();
    if (edited('mountains')) change.mountains = form.mountains;
    if (edited('distance')) change.distanceM = figure('distance', units.distanceM, DISTANCE.most);
    if (edited('gain')) change.gainM = figure('gain', units.heightM, CLIMB.most);
    if (edited('loss')) change.lossM = figure('loss', units.heightM, CLIMB.most);
    if (edited('hours') || edited('minutes')) {
        const hours = figure('hours', 60, DURATION.most);
        const minutes = figure('minutes', 1, DURATION.most);
        change.movingMin = hours === null ? minutes : hours + (minutes ?? 0);
    }
    return { change, errors };
}
