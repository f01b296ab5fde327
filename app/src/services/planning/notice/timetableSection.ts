import { figuresBetween } from '@yamashiori/core/plan/dayFigures';
import type { Itinerary } from '@yamashiori/core/plan/model';
import { placesOf } from '@yamashiori/core/plan/places';
import type { PlanDay, Timetable } from '@yamashiori/core/plan/timetable';
import { clockSince } from '../../../locales/describePlan';
import { html } from './markup';
import type { Voice } from './voice';

function remarkOn(index: number, day: PlanDay, { stops, lastRideAt }: Timetable, { say }: Voice) {
    const timed = (key: 'turnBack' | 'lastRide', at: number) =>
        say(({ t, format }) => t(`planning.page.${key}`, { time: format.clock(at) }));
    if (index === day.turnBack?.index) return timed('turnBack', day.turnBack.at);
    if (index === stops.length - 1) return lastRideAt !== null && timed('lastRide', lastRideAt);
    return index === day.lastIndex && say(({ t }) => t('planning.page.stay'));
}

export function timetableSection(plan: Itinerary, timetable: Timetable, voice: Voice) {
    const { say, japanese } = voice;
    const { format, names } = japanese;
    const { placeIndexes } = placesOf(plan.checkpoints);

    function stopRows(day: PlanDay) {
        const clock = (at: number) => clockSince(day.startAt, at, japanese);
        return timetable.stops.slice(day.firstIndex, day.lastIndex + 1).map((stop, offset) => {
            const { checkpoint, arriveAt, leaveAt } = stop;
            const index = day.firstIndex + offset;
            const name = names.place(checkpoint);
            return html`<tr>
                <td>${placeIndexes[index] + 1}</td>
                <td>${checkpoint.kind === 'summit' ? html`<b>▲ ${name}</b>` : name}</td>
                <td>${offset > 0 && clock(arriveAt)}</td>
                <td>${index < day.lastIndex && clock(leaveAt)}</td>
                <td>${format.height(checkpoint.eleM)}</td>
                <td>${checkpoint.lat.toFixed(4)}, ${checkpoint.lon.toFixed(4)}</td>
                <td><b>${remarkOn(index, day, timetable, voice)}</b></td>
            </tr>`;
        });
    }

    function dayRow(day: PlanDay, dayIndex: number) {
        const { distanceM, gainM, lossM } = figuresBetween(
            plan.course,
            day.firstIndex,
            day.lastIndex
        );
        return html`<tr class="day">
            <th colspan="7">
                <b
                    >${say(({ t }) => t('planning.editor.day', { day: dayIndex + 1 }))}
                    ${format.day(day.startAt)}</b
                >
                ／ ${format.duration(day.walkingMin + day.breakMin)} ／
                ${format.distance(distanceM)} ／ ↑${format.height(gainM)} ↓${format.height(lossM)}
                ／ ${say(({ t }) => t('planning.editor.sunset'))} ${format.clock(day.sunsetAt)}
            </th>
        </tr>`;
    }

    return html`<h2>${say(({ t }) => t('planning.editor.timetable'))}</h2>
        <table class="timetable">
            <thead>
                <tr>
                    <th style="width: 4%">No.</th>
                    <th>${say(({ t }) => t('planning.page.place'))}</th>
                    <th style="width: 7%">${say(({ t }) => t('planning.page.arrive'))}</th>
                    <th style="width: 7%">${say(({ t }) => t('planning.page.leave'))}</th>
                    <th style="width: 9%">${say(({ t }) => t('common.figures.height'))}</th>
                    <th style="width: 18%">${say(({ t }) => t('planning.page.position'))}</th>
                    <th style="width: 19%">${say(({ t }) => t('planning.page.remarks'))}</th>
                </tr>
            </thead>
            ${timetable.days.map((day, dayIndex) => [dayRow(day, dayIndex), stopRows(day)])}
        </table>`;
}
