import type { Mountain } from '@yamashiori/core/catalog/model';
import type { Itinerary } from '@yamashiori/core/plan/model';
import type { NoticeDetails } from '@yamashiori/core/plan/notice';
import { isDayHike, timetableOf, type Timetable } from '@yamashiori/core/plan/timetable';
import type { EscapeRoute } from '@yamashiori/core/routing/escapes';
import { describeEscape, tripLength } from '../../../locales/describePlan';
import type { MapPicture } from '../../maps/mapPicture.service';
import { html, type Content } from './markup';
import { pageStyle } from './pageStyle';
import { equipmentSection, membersSection, typed } from './partySections';
import { escapeSign, sketchSection } from './sketch';
import { timetableSection } from './timetableSection';
import type { Voice } from './voice';

interface Notice extends NoticeDetails {
    plan: Itinerary;
    /** Those that the route climbs. */
    mountains: Mountain[];
    escapes: EscapeRoute[];
    picture: MapPicture;
    madeAt: number;
}

const factRow = (label: Content, value: Content) =>
    html`<tr>
        <th>${label}</th>
        <td>${value}</td>
    </tr>`;

function overview({ plan, mountains }: Notice, timetable: Timetable, voice: Voice) {
    const { days, stops, finishAt } = timetable;
    const { say, japanese } = voice;
    const { format, names } = japanese;
    const fact = (key: 'mountains' | 'start' | 'finish' | 'nights', value: Content) =>
        factRow(
            say(({ t }) => t(`planning.page.${key}`)),
            value
        );
    const placeAt = (index: number) => names.place(stops[index].checkpoint);
    const passing = (at: number, index: number) =>
        html`<b class="due">${format.date(at)} ${format.clock(at)}</b> ${placeAt(index)}`;
    const prefectures = [...new Set(mountains.flatMap((mountain) => mountain.prefectures))];
    const title = say(
        ({ names }) => names.list(mountains.map(names.mountain)) || names.courseTitle(plan.course)
    );
    const nights = days
        .slice(0, -1)
        .map((day) => ` ／ ${format.day(day.date)} ${placeAt(day.lastIndex)}`);
    return html`<table class="facts">
        ${fact('mountains', html`<b class="due">${title}</b> ${prefectures.length > 0 && `（${names.list(prefectures)}）`}`)}
        ${fact('start', passing(days[0].startAt, 0))}
        ${fact('finish', passing(finishAt, stops.length - 1))}
        ${fact('nights', [say((wording) => tripLength(days.length, isDayHike(timetable), wording)), nights])}
    </table>`;
}

function escapesSection({ escapes, trip }: Notice, { say, japanese }: Voice) {
    return html`<h2>${say(({ t }) => t('planning.notice.escapes'))}</h2>
        ${escapes.map(({ course }, index) => html`<p><b>${escapeSign(index)}</b> ${describeEscape(course, japanese).join(' ／ ')}</p>`)}
        <p>
            ${say(({ t }) => t(escapes.length > 0 ? 'planning.notice.elsewhere' : 'planning.notice.noEscape'))}
        </p>
        <table class="facts">
            ${factRow(
                say(({ t }) => t('planning.notice.fields.escape')),
                typed(trip.escape)
            )}
        </table>`;
}

/** A climbing notice as one HTML page that needs nothing from outside itself. */
export function noticePageOf(notice: Notice, voice: Voice): string {
    const { plan, party, escapes, picture, madeAt } = notice;
    const { say, japanese } = voice;
    const timetable = timetableOf(plan);
    return html`<!doctype html>
        <html lang="ja">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <title>${japanese.t('planning.page.title')}</title>
                ${pageStyle}
            </head>
            <body>
                <header>
                    <h1>${say(({ t }) => t('planning.page.title'))}</h1>
                    <div>
                        ${say(({ t }) => t('planning.page.madeOn'))} ${japanese.format.date(madeAt)}
                    </div>
                </header>
                ${[
                    overview(notice, timetable, voice),
                    membersSection(party.members, voice),
                    timetableSection(plan, timetable, voice),
                    sketchSection(plan, escapes, picture, voice),
                    escapesSection(notice, voice),
                    equipmentSection(notice, voice),
                ]}
                <footer>${say(({ t }) => t('planning.page.footer'))}</footer>
            </body>
        </html>`.source;
}
