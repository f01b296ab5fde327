import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';

// Removes what Node has and Hermes lacks, so that a library which needs it fails under test.
const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
const typedArrayPrototype = Object.getPrototypeOf(Uint8Array.prototype);
const MISSING_MEMBERS = [
    [globalThis, ['crypto', 'FinalizationRegistry', 'Iterator', 'MessageChannel']],
    [Array, ['fromAsync']],
    [Array.prototype, ['toSorted']],
    [typedArrayPrototype, ['toSorted', 'toReversed', 'with']],
    [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
    [Object, ['groupBy']],
    [Map, ['groupBy']],
    [
        Intl,
        ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
    ],
];
for (const [owner, names] of MISSING_MEMBERS) for (const name of names) delete owner[name];

// React Native's polyfill, which has no `reason` or `throwIfAborted`.
Object.assign(globalThis, { AbortController, AbortSignal });
