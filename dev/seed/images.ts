import sharp from 'sharp';
import type {ServerDependencies} from '../../functions/src/core/dependencies';
import type {ImagePickResult, PickedImage} from '../../src/di/AppDependencies';
import {callAs} from '../server/callAs';
import {drawScene, type SceneDetails, type SceneKind} from './imageScenes';

/** A JPEG as the phone's picker returns it. */
export async function drawPickedImage(
  kind: SceneKind,
  details?: SceneDetails,
): Promise<PickedImage> {
  const file = await sharp(Buffer.from(drawScene(kind, details)))
    .jpeg({quality: 85})
    .toBuffer();
  return {base64: file.toString('base64'), mimeType: 'image/jpeg', byteCount: file.length};
}

/** A value for `FakeDevice.nextImagePick`. */
export async function createImagePick(kind: SceneKind): Promise<ImagePickResult> {
  return {status: 'picked', image: await drawPickedImage(kind)};
}

/** Uploads a drawn picture as `user` and returns its id. It is not attached to anything. */
export async function seedImage(
  dependencies: ServerDependencies,
  user: {id: string; name: string},
  kind: SceneKind,
  details?: SceneDetails,
): Promise<string> {
  const imageId = dependencies.store.createId();
  const {base64} = await drawPickedImage(kind, {name: user.name, ...details});
  await callAs(dependencies, user, 'storeImage', {imageId, base64});
  return imageId;
}
