import html from 'html-template-tag';
import { lightColors } from '../design/colors';

const POINTS_PER_MM = 72 / 25.4;

/** The width in points of a PDF that matches a paper roll, for `documentService.shareHtml`. */
export function getPageWidth(paperWidthMm) {
  return Math.round(paperWidthMm * POINTS_PER_MM);
}

function renderPageStyle(paperWidthMm) {
  if (!paperWidthMm) return '@page { margin: 16mm; } body { margin: 0; font-size: 11pt; }';
  // Thermal printers leave about 5 mm blank on each side of the roll.
  return `@page { margin: 0; } body { width: ${paperWidthMm - 10}mm; margin: 4mm auto; font-size: 8.5pt; }`;
}

/**
 * A printable page. `body` is HTML from the `html` tag, which has escaped its values. Without `paperWidthMm` it fills an
 * ordinary sheet. It styles h1, h2, p and tables, and the classes `amount`, `total`, `muted` and `center`.
 */
export function renderPrintDocument({ title, body, paperWidthMm }) {
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        $${`<style>
          ${renderPageStyle(paperWidthMm)}
          body { font-family: system-ui, sans-serif; line-height: 1.4; color: black; background: white; overflow-wrap: anywhere; }
          h1 { margin: 0 0 0.2em; font-size: 1.5em; }
          h2 { margin: 1.2em 0 0.3em; font-size: 1.1em; }
          p { margin: 0.2em 0; }
          table { width: 100%; margin: 0.5em 0; border-collapse: collapse; }
          th, td { padding: 0.2em 0; text-align: left; vertical-align: top; }
          th { border-bottom: 1px solid; }
          .amount { padding-left: 0.8em; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
          .total, .total td { border-top: 1px solid; font-weight: bold; }
          .muted { color: ${paperWidthMm ? 'black' : lightColors.muted}; font-size: 0.9em; }
          td.muted { padding: 0 0 0.2em 0.8em; }
          .center { text-align: center; }
        </style>`}
      </head>
      <body>
        $${body}
      </body>
    </html>`;
}
