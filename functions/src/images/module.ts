import {z} from 'zod';
import type {ImageCallables} from '@domain/callables/images';
import {MAX_IMAGE_BYTE_COUNT} from '@domain/documents/image';
import {idSchema} from '../core/schemas';
import type {ServerModule} from '../core/serverModule';
import {deleteUnattachedImages} from './deleteImages';
import {storeImage} from './storeImage';

export const imageModule: ServerModule<ImageCallables> = {
  callables: {
    storeImage: {
      access: 'user',
      memory: '1GiB',
      // The bound is loose, so that the handler can refuse a large file with `imageTooLarge`.
      schema: z.object({imageId: idSchema, base64: z.string().max(MAX_IMAGE_BYTE_COUNT * 2)}),
      handler: storeImage,
    },
  },
  jobs: {deleteUnattachedImages: {schedule: 'every 1 hours', run: deleteUnattachedImages}},
};
