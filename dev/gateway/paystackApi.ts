import express, {type Request, type RequestHandler, type Router} from 'express';
import {z} from 'zod';
import type {Currency} from '@domain/money';
import {FAKE_BANKS, findAccountName} from './fakeBanks';
import {FAKE_SECRET_KEYS, type FakePaystack, type GatewayFault} from './FakePaystack';

interface Reply {
  httpStatus: number;
  body: object;
}
type Operation = (paystack: FakePaystack, request: Request, currency: Currency) => Reply;

const MAX_PAGE_SIZE = 100;

const initializeSchema = z.object({
  email: z.email(),
  amount: z.int().positive(),
  reference: z.string().regex(/^[A-Za-z0-9.=-]+$/),
  label: z.string(),
  callback_url: z.url(),
  metadata: z.object({cancel_action: z.url()}),
});
const transferSchema = z.object({
  source: z.literal('balance'),
  amount: z.int().positive(),
  recipient: z.string().startsWith('RCP_'),
  reference: z.string().regex(/^[a-z0-9_-]{16,50}$/),
});

function accept(data: unknown, meta?: object): Reply {
  return {httpStatus: 200, body: {status: true, message: 'OK', data, meta}};
}

function refuse(httpStatus: number, message: string): Reply {
  return {httpStatus, body: {status: false, message}};
}

const initializeCharge: Operation = (paystack, request, currency) => {
  const {data, error} = initializeSchema.safeParse(request.body);
  if (error) {
    return refuse(400, z.prettifyError(error));
  }
  const {reference} = data;
  if (paystack.charges.has(reference)) {
    return refuse(400, 'Duplicate Transaction Reference');
  }
  paystack.charges.set(reference, {
    ...data,
    currency,
    status: 'abandoned',
    domain: 'test',
    channel: 'card',
    fees: null,
  });
  return accept({
    authorization_url: `http://${request.host}/checkout/${reference}`,
    access_code: reference,
    reference,
  });
};

const verifyCharge: Operation = (paystack, request) => {
  const charge = paystack.charges.get(String(request.params.reference));
  return charge ? accept(charge) : refuse(400, 'Transaction reference not found.');
};

const listBanks: Operation = (_paystack, {query}, currency) => {
  const banks = FAKE_BANKS.filter(bank => bank.currency === currency);
  const startIndex = Number(atob(String(query.next ?? '')).replace('bank:', ''));
  // One row short of the page size, because a short page of Paystack's is not the last page.
  const endIndex = startIndex + Math.min(Number(query.perPage ?? 50), MAX_PAGE_SIZE) - 1;
  const next = endIndex < banks.length ? btoa(`bank:${endIndex}`) : null;
  return accept(banks.slice(startIndex, endIndex), {next});
};

const resolveAccount: Operation = (_paystack, {query}, currency) => {
  const accountName = findAccountName(String(query.account_number), currency);
  return accountName
    ? accept({account_number: query.account_number, account_name: accountName})
    : refuse(422, 'Could not resolve account name. Check parameters or try again.');
};

const createRecipient: Operation = (_paystack, {body}) =>
  FAKE_BANKS.some(({code, type}) => code === body.bank_code && type === body.type)
    ? {...accept({recipient_code: `RCP_${body.bank_code}_${body.account_number}`}), httpStatus: 201}
    : refuse(400, 'Bank is invalid');

const initiateTransfer: Operation = (paystack, request, currency) => {
  const {data, error} = transferSchema.safeParse(request.body);
  if (error) {
    return refuse(400, z.prettifyError(error));
  }
  if (paystack.transfers.has(data.reference)) {
    return refuse(400, 'Reference already exists on a transfer');
  }
  const fee = currency === 'NGN' ? 1000 : 100;
  const transfer = {
    ...data,
    currency,
    status: 'pending',
    domain: 'test' as const,
    fee_charged: fee,
  };
  paystack.transfers.set(data.reference, transfer);
  paystack.emit('transfer', transfer);
  return accept({...transfer, fee_charged: undefined});
};

const verifyTransfer: Operation = (paystack, request) => {
  const transfer = paystack.transfers.get(String(request.params.reference));
  return transfer ? accept(transfer) : refuse(404, 'Transfer not found');
};

/** Null leaves the request unanswered. */
const FAULT_REPLIES: Record<GatewayFault, Reply | null> = {
  timeout: null,
  timeoutAfterCommit: null,
  serverError: refuse(503, 'Service unavailable'),
  serverErrorAfterCommit: refuse(500, 'An error occurred'),
  rateLimit: refuse(429, 'Too many requests'),
  insufficientBalance: refuse(400, 'Your balance is not enough to fulfill this request'),
};

function answerRequest(
  paystack: FakePaystack,
  operation: Operation,
  request: Request,
): Reply | null {
  const currency = (['NGN', 'GHS'] as const).find(
    candidate => request.header('authorization') === `Bearer ${FAKE_SECRET_KEYS[candidate]}`,
  );
  if (!currency) {
    return refuse(401, 'Invalid key');
  }
  if (request.method === 'POST' && (request.body.currency ?? 'NGN') !== currency) {
    return refuse(400, 'Currency not supported by merchant');
  }
  const fault = paystack.takeFault(request.route.path.replace('/:reference', ''));
  if (fault?.endsWith('AfterCommit')) {
    operation(paystack, request, currency);
  }
  return fault ? FAULT_REPLIES[fault] : operation(paystack, request, currency);
}

/** The part of Paystack's HTTP API that the adapter calls. */
export function createPaystackApi(paystack: FakePaystack): Router {
  function serve(operation: Operation): RequestHandler {
    return (request, response) => {
      const reply = answerRequest(paystack, operation, request);
      if (reply) {
        response.status(reply.httpStatus).json(reply.body);
      }
    };
  }
  return express
    .Router()
    .post('/transaction/initialize', serve(initializeCharge))
    .get('/transaction/verify/:reference', serve(verifyCharge))
    .get('/bank', serve(listBanks))
    .get('/bank/resolve', serve(resolveAccount))
    .post('/transferrecipient', serve(createRecipient))
    .post('/transfer', serve(initiateTransfer))
    .get('/transfer/verify/:reference', serve(verifyTransfer));
}
