import type {ImageErrorCode} from '@domain/callables/images';

export const imagesStrings = {};

export const imageErrorStrings: Record<ImageErrorCode, string> = {};
