import { EQUIPMENT, parseAge, type Member, type NoticeDetails } from '@yamashiori/core/plan/notice';
import { html } from './markup';
import type { Voice } from './voice';

/** What the hiker typed, with its line breaks. */
export const typed = (text: string) => html`<span class="typed">${text}</span>`;

export function membersSection(members: Member[], { say }: Voice) {
    const heading = (field: 'name' | 'age' | 'sex' | 'phone' | 'address') =>
        say(({ t }) => t(`planning.notice.fields.${field}`));
    const row = ({ sex, ...member }: Member, index: number) =>
        html`<tr>
            <td>${index === 0 ? say(({ t }) => t('planning.notice.leader')) : index + 1}</td>
            <td><b>${member.name}</b></td>
            <td>${parseAge(member.age)}</td>
            <td>${sex !== 'unstated' && say(({ t }) => t(`planning.notice.sexes.${sex}`))}</td>
            <td>${member.phone}</td>
            <td>${member.address}</td>
            <td>${member.contactName}<br />${member.contactPhone}</td>
        </tr>`;
    return html`<h2>
            ${say(({ t }) => `${t('planning.page.party')}: ${t('planning.page.people', { count: members.length })}`)}
        </h2>
        <table>
            <thead>
                <tr>
                    <th style="width: 7%">No.</th>
                    <th style="width: 15%">${heading('name')}</th>
                    <th style="width: 5%">${heading('age')}</th>
                    <th style="width: 6%">${heading('sex')}</th>
                    <th style="width: 15%">${heading('phone')}</th>
                    <th>${heading('address')}</th>
                    <th style="width: 18%">${say(({ t }) => t('planning.page.contact'))}</th>
                </tr>
            </thead>
            ${members.map(row)}
        </table>`;
}

export function equipmentSection({ party, trip }: NoticeDetails, { say }: Voice) {
    const texts = { ...party, ...trip };
    const pairs = [
        ['food', 'colours'],
        ['transport', 'insurance'],
        ['club', 'notes'],
    ] as const;
    const cells = (field: (typeof pairs)[number][number]) =>
        html`<th>${say(({ t }) => t(`planning.notice.fields.${field}`))}</th>
            <td>${typed(texts[field])}</td>`;
    return html`<section class="whole">
            <h2>${say(({ t }) => t('planning.notice.equipment'))}</h2>
            <div class="gear">
                ${EQUIPMENT.map((item) => html`<div>${party.equipment.includes(item) ? '■' : '□'} ${say(({ t }) => t(`planning.notice.gear.${item}`))}</div>`)}
            </div>
        </section>
        <table class="facts">
            ${pairs.map(
                (pair) =>
                    html`<tr>
                        ${pair.map(cells)}
                    </tr>`
            )}
        </table>`;
}
