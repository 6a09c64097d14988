import { LIGHT_PALETTE } from '../../theme/palette';
import { html } from './markup';

const { colors } = LIGHT_PALETTE;

/** Printers drop backgrounds, so the card relies on rules and type alone. */
export const CARD_STYLES = html`<style>
  @page {
    margin: 12.7mm;
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    color: ${colors.text};
    font:
      9.5pt/1.35 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    padding: 12pt 14pt;
    border: 1.5pt solid ${colors.header};
    border-radius: 10pt;
  }
  .kind {
    display: flex;
    justify-content: space-between;
    color: ${colors.link};
    font-size: 11pt;
    font-weight: 600;
  }
  h1 {
    margin: 2pt 0 8pt;
    color: ${colors.heading};
    font-size: 21pt;
    line-height: 1.25;
  }
  h2 {
    margin: 16pt 0 2pt;
    color: ${colors.heading};
    font-size: 12.5pt;
    break-after: avoid;
  }
  dl {
    display: flex;
    flex-wrap: wrap;
    gap: 4pt 28pt;
    margin: 0;
  }
  dd {
    margin: 0;
    font-size: 10.5pt;
    font-weight: 600;
  }
  dt,
  small,
  footer {
    color: ${colors.secondary};
    font-size: 8pt;
  }
  small {
    display: block;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr,
  footer {
    break-inside: avoid;
  }
  th,
  td {
    padding-block: 3.5pt;
    padding-inline: 0 8pt;
    text-align: start;
    vertical-align: top;
  }
  td {
    border-bottom: 0.5pt solid ${colors.border};
  }
  th {
    border-bottom: 1pt solid ${colors.header};
    color: ${colors.heading};
    font-size: 8.5pt;
  }
  th.title {
    padding: 0;
    border: 0;
  }
  .strong {
    font-weight: 600;
  }
  .date {
    display: inline-block;
    min-width: 25%;
    padding-inline-end: 6pt;
    white-space: nowrap;
  }
  .signature {
    height: 64pt;
    margin: 16pt 0 6pt;
    padding: 6pt 10pt;
    border: 0.75pt dashed ${colors.control};
    border-radius: 8pt;
  }
</style>`;
