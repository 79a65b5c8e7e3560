import {z} from 'zod';
import type {PaymentCallables} from '@domain/callables/payments';
import {MAX_PAYMENT_NOTE_LENGTH} from '@domain/paymentRules';
import {amountSchema, createLineSchema, idSchema, noFieldsSchema} from '../core/schemas';
import type {ServerModule} from '../core/serverModule';
import {
  cancelBalanceRequest,
  payBalanceRequest,
  rejectBalanceRequest,
  requestBalancePayout,
} from './balanceRequests';
import {listBanks, removeBankAccount, resolveBankAccount} from './bankAccounts';
import {closePaymentAlert} from './paymentAlerts';
import {reconcileWallets} from './reconciliation';
import {startTopup, verifyDueTopups, verifyTopup} from './topups';
import {createWebhookEndpoint, showCheckoutReturnPage} from './webhooks';
import {requestWithdrawal, verifyDueWithdrawals} from './withdrawals';

const noteSchema = createLineSchema(MAX_PAYMENT_NOTE_LENGTH);
const balanceRequestSchema = z.object({campusId: idSchema, userId: idSchema, requestId: idSchema});

export const paymentModule: ServerModule<PaymentCallables> = {
  callables: {
    startTopup: {
      access: 'user',
      schema: z.object({requestId: idSchema, amount: amountSchema}),
      handler: startTopup,
    },
    verifyTopup: {access: 'user', schema: z.object({topupId: idSchema}), handler: verifyTopup},
    listBanks: {access: 'user', schema: noFieldsSchema, handler: listBanks},
    resolveBankAccount: {
      access: 'user',
      schema: z.object({bankCode: idSchema, accountNumber: z.string().max(40)}),
      handler: resolveBankAccount,
    },
    removeBankAccount: {
      access: 'user',
      schema: z.object({accountId: idSchema}),
      handler: removeBankAccount,
    },
    requestWithdrawal: {
      access: 'user',
      schema: z.object({requestId: idSchema, accountId: idSchema, amount: amountSchema}),
      handler: requestWithdrawal,
    },
    requestBalancePayout: {
      access: 'user',
      schema: z.object({requestId: idSchema, accountId: idSchema}),
      handler: requestBalancePayout,
    },
    cancelBalanceRequest: {access: 'user', schema: noFieldsSchema, handler: cancelBalanceRequest},
    payBalanceRequest: {
      access: 'admin',
      schema: balanceRequestSchema.extend({expectedAmount: amountSchema}),
      handler: payBalanceRequest,
    },
    rejectBalanceRequest: {
      access: 'admin',
      schema: balanceRequestSchema.extend({reason: noteSchema}),
      handler: rejectBalanceRequest,
    },
    closePaymentAlert: {
      access: 'admin',
      schema: z.object({campusId: idSchema, alertId: idSchema, note: noteSchema}),
      handler: closePaymentAlert,
    },
  },
  jobs: {
    verifyDueTopups: {schedule: 'every 1 minutes', run: verifyDueTopups},
    verifyDueWithdrawals: {schedule: 'every 1 minutes', run: verifyDueWithdrawals},
    reconcileWallets: {schedule: 'every day 02:00', run: reconcileWallets},
  },
  endpoints: {
    paystackWebhookNgn: createWebhookEndpoint('NGN'),
    paystackWebhookGhs: createWebhookEndpoint('GHS'),
    checkoutReturn: showCheckoutReturnPage,
  },
};
