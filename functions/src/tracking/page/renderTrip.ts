import {createHash} from 'node:crypto';
import type {TrackingView} from '../trackingView';
import {html, type SafeMarkup} from './markup';

type IconId = 'delivery' | 'ride' | 'pin' | 'key' | 'clock';

/** The route is drawn as a quadratic curve in a 320 × 96 view box. */
const ROUTE = {startX: 26, endX: 294, endY: 66, controlY: -6};

function renderIcon(id: IconId): SafeMarkup {
  return html`<svg class="icon" aria-hidden="true"><use href="#${id}" /></svg>`;
}

function renderVehicle(kind: TrackingView['kind'], progressPercent: number): SafeMarkup {
  const {startX, endX, endY, controlY} = ROUTE;
  const fraction = progressPercent / 100;
  const x = Math.round(startX + (endX - startX) * fraction);
  const y = Math.round(endY + 2 * fraction * (1 - fraction) * (controlY - endY));
  return html`<g transform="translate(${x} ${y})">
    <circle class="halo" r="25" /><circle class="vehicle" r="17" />
    <use href="#${kind}" x="-10" y="-10" width="20" height="20" />
  </g>`;
}

function renderRoute(view: TrackingView): SafeMarkup {
  const {pickupName, dropoffName, progressPercent} = view;
  const {startX, endX, endY, controlY} = ROUTE;
  const curve = `M${startX} ${endY}Q${(startX + endX) / 2} ${controlY} ${endX} ${endY}`;
  const label = progressPercent === null ? 'Route' : `${progressPercent}% of the way`;
  return html`<div class="route">
    <svg viewBox="0 0 320 96" role="img" aria-label="${label}">
      <path class="road" d="${curve}" />
      <path
        class="travelled"
        d="${curve}"
        pathLength="100"
        stroke-dasharray="${progressPercent ?? 0} 101" />
      <circle class="pickup" cx="${startX}" cy="${endY}" r="8" />
      <rect class="dropoff" x="${endX - 8}" y="${endY - 8}" width="16" height="16" rx="3" />
      ${progressPercent !== null && renderVehicle(view.kind, progressPercent)}
    </svg>
    <p>
      <span><small>From</small> ${pickupName}</span> <span><small>To</small> ${dropoffName}</span>
    </p>
  </div>`;
}

function renderPosition({position}: TrackingView): SafeMarkup | null {
  if (position === null) {
    return null;
  }
  const {nearestLandmarkName: name, staleMinutes} = position;
  return staleMinutes === null
    ? html`<p class="position">${renderIcon('pin')}<span>Near ${name}</span><b>Live</b></p>`
    : html`<p class="position stale">
        ${renderIcon('clock')}<span>Last seen near ${name}, ${staleMinutes} min ago</span>
      </p>`;
}

function renderDriver({driver}: TrackingView): SafeMarkup | null {
  return (
    driver &&
    html`<div class="row">
      <span class="tile round" aria-hidden="true">${[...driver.firstName][0] ?? ''}</span>
      <p><b>${driver.firstName}</b><small>${driver.vehicle}</small></p>
      <span class="plate">${driver.plate}</span>
    </div>`
  );
}

function renderParcel({parcel}: TrackingView): SafeMarkup | null {
  return (
    parcel &&
    html`<div class="row">
        <span class="tile">${renderIcon('delivery')}</span>
        <p><b>${parcel.description}</b><small>From ${parcel.senderFirstName}</small></p>
      </div>
      ${
        parcel.isHandoverPending &&
        html`<p class="hint">
          ${renderIcon('key')}
          <span
            >The PIN is in ${parcel.senderFirstName}’s message. Tell it to the driver only when you
            have the parcel.</span
          >
        </p>`
      }`
  );
}

function renderSteps({steps}: TrackingView): SafeMarkup {
  const items = steps.map(({label, time}) =>
    time === null
      ? html`<li>${label}</li>`
      : html`<li class="done">${label} <small>${time}</small></li>`,
  );
  return html`<ol class="card">
    ${items}
  </ol>`;
}

export function getContentVersion(view: TrackingView): string {
  return createHash('sha256').update(JSON.stringify(view)).digest('hex').slice(0, 12);
}

/** `data-version` is empty once the trip has ended, which stops the page's refresh. */
export function renderTrip(view: TrackingView): SafeMarkup {
  return html`<main data-version="${view.isActive && getContentVersion(view)}">
    <section class="card">
      <h1>${view.headline}</h1>
      <p>${view.detail}</p>
      ${renderRoute(view)}${renderPosition(view)}
    </section>
    ${
      (view.driver !== null || view.parcel !== null) &&
      html`<section class="card list">${renderDriver(view)}${renderParcel(view)}</section>`
    }
    ${renderSteps(view)}
  </main>`;
}

/** The same for every refused token, so that the page does not reveal whether one ever existed. */
export function renderUnavailableLink(): SafeMarkup {
  return html`<main data-version="">
    <section class="card empty">
      <span class="tile round">${renderIcon('clock')}</span>
      <h1>This link no longer works</h1>
      <p>
        The trip ended over an hour ago, or it is no longer being shared. Ask the person who sent it
        for a new link.
      </p>
    </section>
  </main>`;
}
