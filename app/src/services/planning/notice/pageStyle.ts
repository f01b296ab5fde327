import { html } from './markup';

export const pageStyle = html`<style>
    @page {
        size: A4;
        margin: 12mm;
    }
    body {
        margin: 0;
        color: #000;
        font:
            9pt/1.35 'Hiragino Sans',
            'Noto Sans CJK JP',
            sans-serif;
        -webkit-print-color-adjust: exact;
        print-color-adjust: exact;
    }
    header {
        display: flex;
        justify-content: space-between;
        align-items: baseline;
    }
    h1 {
        margin: 0 0 2mm;
        font-size: 17pt;
    }
    h2 {
        margin: 3.5mm 0 1mm;
        font-size: 11pt;
        break-after: avoid;
    }
    p {
        margin: 1mm 0;
    }
    small {
        color: #333;
        font-size: 0.8em;
        font-weight: normal;
    }
    table {
        width: 100%;
        border-collapse: collapse;
        table-layout: fixed;
    }
    tr,
    .whole {
        break-inside: avoid;
    }
    th,
    td {
        padding: 0.9mm 1.5mm;
        border: 0.5pt solid #444;
        text-align: left;
        overflow-wrap: break-word;
    }
    th {
        background: #e4ecea;
    }
    thead small,
    .timetable td small,
    .facts th small {
        display: block;
    }
    .facts th {
        width: 25%;
    }
    .typed {
        white-space: pre-wrap;
    }
    .due {
        font-size: 11pt;
    }
    .timetable td {
        padding-block: 0.35mm;
    }
    .timetable .day {
        break-after: avoid;
    }
    .timetable .day th {
        background: #f3f5f4;
        font-weight: normal;
    }
    .gear {
        display: grid;
        grid-template-columns: repeat(4, auto);
        gap: 0.6mm 1mm;
        margin-bottom: 2mm;
    }
    svg {
        display: block;
        box-sizing: border-box;
        width: 100%;
        border: 0.5pt solid #444;
    }
    svg polyline {
        fill: none;
        stroke-linejoin: round;
    }
    svg text {
        font-size: 13px;
        font-weight: bold;
    }
    .halo {
        stroke: #fff;
        stroke-width: 4px;
        stroke-linejoin: round;
        paint-order: stroke;
    }
    .key {
        display: inline-block;
        width: 9mm;
        margin: 0 1mm 0 3mm;
        vertical-align: middle;
    }
    .trail {
        stroke: #777;
        stroke-width: 0.7;
    }
    .route {
        stroke: #1c68d1;
        stroke-width: 4;
        border-top: 2.5pt solid #1c68d1;
    }
    .escape {
        stroke: #b42318;
        stroke-width: 3;
        stroke-dasharray: 8 5;
        border-top: 2pt dashed #b42318;
    }
    footer {
        margin-top: 3mm;
    }
</style>`;
