import type {Response} from 'express';
import type {Request} from 'firebase-functions/https';
import {campusPaths, type Campus, type Landmark} from '@domain/documents/campus';
import {toTripReference, tripPaths, type Trip} from '@domain/documents/trip';
import {queryLandmarks} from '@domain/queries/campuses';
import type {ServerDependencies} from '../core/dependencies';
import type {DocumentStore} from '../core/DocumentStore';
import {CONTENT_SECURITY_POLICY, renderDocument} from './page/renderDocument';
import {getContentVersion, renderTrip, renderUnavailableLink} from './page/renderTrip';
import {findTrackedTrip} from './trackingLinks';
import {buildTrackingView, type TrackingView} from './trackingView';

const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

/** By campus id. Without it, every refresh would be billed for every landmark of the campus. */
const landmarkCache = new Map<string, {version: number; landmarks: Landmark[]}>();

async function loadActiveLandmarks(store: DocumentStore, campus: Campus): Promise<Landmark[]> {
  const cached = landmarkCache.get(campus.id);
  if (cached?.version === campus.landmarksVersion) {
    return cached.landmarks;
  }
  const landmarks = (await store.query(queryLandmarks(campus.id))).filter(({isActive}) => isActive);
  landmarkCache.set(campus.id, {version: campus.landmarksVersion, landmarks});
  return landmarks;
}

async function loadView({store, clock}: ServerDependencies, trip: Trip): Promise<TrackingView> {
  const [campus, location] = await Promise.all([
    store.getRequired(campusPaths.campus(trip.campusId)),
    trip.driverId === null
      ? null
      : store.get(tripPaths.location(toTripReference(trip), trip.driverId)),
  ]);
  const landmarks = await loadActiveLandmarks(store, campus);
  return buildTrackingView({trip, campus, landmarks, fix: location?.fix ?? null, now: clock.now()});
}

/**
 * `?token=…` returns the page. Its script adds `&version=…` and receives only the `<main>` element,
 * or 204 when that version is still current.
 */
export async function trackTrip(
  dependencies: ServerDependencies,
  request: Request,
  response: Response,
): Promise<void> {
  response.set(RESPONSE_HEADERS);
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  const {token, version} = request.query;
  const trip = await findTrackedTrip(dependencies, token);
  const view = trip && (await loadView(dependencies, trip));
  if (view && version === getContentVersion(view)) {
    response.status(204).end();
    return;
  }
  const content = view ? renderTrip(view) : renderUnavailableLink();
  const body = version === undefined ? renderDocument(content, trip) : content;
  response
    .status(view ? 200 : 404)
    .type('html')
    .send(body.markup);
}
