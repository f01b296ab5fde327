import type { Mountain } from '@yamashiori/core/catalog/model';
import { planImport, type ImportAction, type ImportStep } from '@yamashiori/core/record/importPlan';
import type { NamedMountain } from '@yamashiori/core/record/namesakes';
import { deduplicateMountains, type Account } from '@yamashiori/core/record/sameHike';
import { recordMountainOf, unlistedMountain } from '@yamashiori/core/record/summits';
import type { ReadFile, ReadHike } from './readFiles';

/** A batch of files as read, and the logbook that it is about to join. */
export interface ImportReading {
    files: ReadFile[];
    existing: (Account & { id: string })[];
    /** How many more hikes can be records before the rest become drafts. */
    room: number;
    today: string;
}

/** Answers to a question about a name, besides a mountain's id. */
export const NONE_OF_THESE = 'none';
export const DIFFERS_BY_ROW = 'by-row';

export interface ImportAnswers {
    /** By the key of the question. */
    mountains: Record<string, string | undefined>;
    /** These two are by the id of the hike. */
    dates: Record<string, string | undefined>;
    actions: Record<string, ImportAction | undefined>;
}

export const NO_ANSWERS: ImportAnswers = { mountains: {}, dates: {}, actions: {} };

export interface MountainQuestion {
    key: string;
    name: string;
    candidates: Mountain[];
    hikes: ReadHike[];
    /** The hiker's or, until they give one, the name's one famous bearer. */
    answer: string | undefined;
}

export interface ReviewedHike extends ReadHike, ImportStep {
    fileName: string;
    questions: MountainQuestion[];
    /** A row dated after today is a plan or a slip, and is skipped unless the hiker says otherwise. */
    isFuture: boolean;
}

/** What importing would do, given the hiker's answers so far. Undated hikes first, then by date. */
export function reviewImport(reading: ImportReading, answers: ImportAnswers) {
    const { files, existing, room, today } = reading;
    const questions = new Map<string, MountainQuestion>();

    // A record or a track of the same day has already told which of the namesakes was climbed.
    const climbed = new Set(
        [...existing, ...files.flatMap(({ hikes }) => hikes)].flatMap(({ facts }) =>
            facts.mountains.map(({ mountainId }) => `${facts.date} ${mountainId}`)
        )
    );

    function ask(hike: ReadHike, { name, candidates, presumed }: NamedMountain) {
        const [first, last] = [candidates[0], candidates[candidates.length - 1]];
        const shared = [candidates.length, first.id, last.id, presumed?.id].join();
        const key = answers.mountains[shared] === DIFFERS_BY_ROW ? `${shared} ${hike.id}` : shared;
        const answer = answers.mountains[key] ?? presumed?.id;
        const question: MountainQuestion = questions.get(key) ?? {
            key,
            name,
            candidates,
            hikes: [],
            answer,
        };
        questions.set(key, question);
        question.hikes.push(hike);
        return question;
    }

    function answered(hike: ReadHike) {
        const asked = new Set<MountainQuestion>();
        function meant(open: NamedMountain) {
            const { candidates } = open;
            const thatDay = candidates.filter(({ id }) => climbed.has(`${hike.facts.date} ${id}`));
            if (thatDay.length === 1 || candidates.length === 0) return thatDay[0];
            const question = ask(hike, open);
            asked.add(question);
            return candidates.find(({ id }) => id === question.answer);
        }
        const named = hike.named.map((one) => {
            if (one.settled) return recordMountainOf(one.settled, one.summited);
            const mountain = meant(one);
            return mountain
                ? { ...recordMountainOf(mountain, one.summited), writtenAs: one.name }
                : unlistedMountain(one.name, one.summited);
        });
        const date = hike.facts.date ?? answers.dates[hike.id] ?? null;
        return {
            ...hike,
            facts: {
                ...hike.facts,
                date,
                mountains: [...hike.facts.mountains, ...deduplicateMountains(named)],
            },
            questions: [...asked],
            isFuture: hike.row !== null && date !== null && date > today,
        };
    }

    const dayOf = ({ facts }: ReadHike) => facts.date ?? '';
    // Of two equal tracks the first is added, so one with a title sorts first.
    const hasTitle = ({ facts }: ReadHike) => facts.name !== null;
    const all = files
        .flatMap(({ name, hikes }, file) =>
            hikes.map((hike) => ({ ...answered(hike), file, fileName: name }))
        )
        .sort(
            (a, b) =>
                +(dayOf(a) > dayOf(b)) - +(dayOf(a) < dayOf(b)) ||
                b.points - a.points ||
                +hasTitle(b) - +hasTitle(a)
        );
    const dated = all.flatMap((hike) => {
        const { date } = hike.facts;
        return date === null ? [] : [{ ...hike, facts: { ...hike.facts, date } }];
    });
    const notYet = dated.flatMap(({ id, isFuture }) => (isFuture ? [[id, 'skip'] as const] : []));
    const steps = planImport(dated, existing, {
        ...Object.fromEntries(notYet),
        ...answers.actions,
    });
    const undated = { action: 'skip', twin: null, isDuplicate: false } as const;
    const hikes: ReviewedHike[] = [
        ...all.slice(0, all.length - dated.length).map((hike) => ({ ...hike, ...undated })),
        ...dated.map((hike, index) => ({ ...hike, ...steps[index] })),
    ];
    const count = (action: ImportAction) => hikes.filter((hike) => hike.action === action).length;
    return {
        hikes,
        questions: [...questions.values()],
        counts: { add: count('add'), merge: count('merge'), skip: count('skip') },
        drafts: Math.max(0, count('add') - room),
    };
}
