import {z} from 'zod';
import type {AccountCallables} from '@domain/callables/account';
import {VEHICLE_TYPES} from '@domain/documents/user';
import {VEHICLE_SEATS, VEHICLE_TEXT_LIMITS} from '@domain/driverApplication';
import {MAX_ID_NUMBER_LENGTH} from '@domain/idNumber';
import {TEXT_LIMITS} from '@domain/text';
import {createLineSchema, idSchema, noFieldsSchema} from '../core/schemas';
import type {ServerModule} from '../core/serverModule';
import {deleteOwnAccount, getDeletionBlockers} from './accountDeletion';
import {eraseDeletedAccounts} from './eraseDeletedAccounts';
import {changeName, signOutOtherDevices, submitIdNumber} from './profile';
import {submitDriverApplication} from './submitDriverApplication';

const applicationSchema = z
  .object({
    type: z.enum(VEHICLE_TYPES),
    make: createLineSchema(VEHICLE_TEXT_LIMITS.make),
    colour: createLineSchema(VEHICLE_TEXT_LIMITS.colour),
    plate: createLineSchema(VEHICLE_TEXT_LIMITS.plate),
    seats: z.int().min(1),
    licenceImageId: idSchema,
    photoImageId: idSchema,
  })
  .refine(({type, seats}) => seats <= VEHICLE_SEATS[type].maximum, {
    path: ['seats'],
    message: 'exceeds the maximum of the vehicle type',
  })
  .refine(({licenceImageId, photoImageId}) => licenceImageId !== photoImageId, {
    path: ['photoImageId'],
    message: 'must differ from licenceImageId',
  });

export const accountModule: ServerModule<AccountCallables> = {
  callables: {
    changeName: {
      access: 'user',
      schema: z.object({name: createLineSchema(TEXT_LIMITS.name)}),
      handler: changeName,
    },
    submitIdNumber: {
      access: 'user',
      schema: z.object({
        role: z.enum(['student', 'staff']),
        idNumber: createLineSchema(MAX_ID_NUMBER_LENGTH),
      }),
      handler: submitIdNumber,
    },
    submitDriverApplication: {
      access: 'user',
      schema: applicationSchema,
      handler: submitDriverApplication,
    },
    signOutOtherDevices: {access: 'user', schema: noFieldsSchema, handler: signOutOtherDevices},
    getDeletionBlockers: {access: 'user', schema: noFieldsSchema, handler: getDeletionBlockers},
    deleteOwnAccount: {access: 'user', schema: noFieldsSchema, handler: deleteOwnAccount},
  },
  jobs: {eraseDeletedAccounts: {schedule: 'every 5 minutes', run: eraseDeletedAccounts}},
};
