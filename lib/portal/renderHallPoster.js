import html from 'html-template-tag';
import { renderPrintDocument } from '../printing/renderPrintDocument';
import { buildQrPath } from './buildQrPath';

/** A page for the counter or the wall, with the hall's QR code. */
export function renderHallPoster({ t }, { hallName, link }) {
  const { path, size } = buildQrPath(link);
  const body = html`<div class="center" style="padding-top: 20mm; font-size: 2em">
    <h1>${hallName}</h1>
    <h2>${t('portal.link.posterTitle')}</h2>
    <svg width="120mm" height="120mm" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges">
      <path d="${path}" />
    </svg>
    <p>${t('portal.pitch')}</p>
    <p class="muted" style="font-size: 0.5em">${link}</p>
  </div>`;
  return renderPrintDocument({ title: hallName, body });
}
