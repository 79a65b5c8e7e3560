import type {CallableRequest} from '@domain/callables';
import {campusPaths} from '@domain/documents/campus';
import {userPaths} from '@domain/documents/user';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';

export function setFavouriteLandmark(
  {store}: ServerDependencies,
  {userId}: Caller,
  {landmarkId, isFavourite}: CallableRequest<'setFavouriteLandmark'>,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const user = await transaction.getRequired(userPaths.user(userId));
    await transaction.getRequired(campusPaths.landmark(user.campusId, landmarkId));
    const otherIds = user.favouriteLandmarkIds.filter(id => id !== landmarkId);
    transaction.update(userPaths.user(userId), {
      favouriteLandmarkIds: isFavourite ? [...otherIds, landmarkId] : otherIds,
    });
  });
}
